<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="16dp">
        <TextView
            android:id="@+id/title"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:textColor="@color/text"
            android:textSize="24sp" />
        <TextView
            android:id="@+id/hint"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:text="@string/widget_choose_hint"
            android:textColor="@color/text_muted"
            android:textSize="15sp" />
        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginVertical="16dp"
            android:layout_weight="1"
            android:background="@drawable/widget_background"
            android:paddingHorizontal="16dp">
            <ListView
                android:id="@+id/metrics"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:divider="@color/border"
                android:dividerHeight="1dp" />
            <TextView
                android:id="@+id/empty"
                style="@style/WidgetMessage"
                android:text="@string/widget_choose_empty"
                android:textSize="15sp" />
        </FrameLayout>
        <Button
            android:id="@+id/save"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:background="@drawable/primary_button"
            android:minHeight="52dp"
            android:stateListAnimator="@null"
            android:text="@string/widget_save"
            android:textAllCaps="false"
            android:textColor="@color/on_accent"
            android:textSize="15sp" />
    </LinearLayout>
</FrameLayout>

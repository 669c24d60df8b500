<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/content"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center_vertical"
    android:orientation="vertical"
    android:paddingHorizontal="8dp">
    <LinearLayout style="@style/WidgetRow">
        <ImageView
            android:id="@+id/status"
            style="@style/WidgetStatus" />
        <ImageView
            android:id="@+id/name"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:layout_marginStart="4dp"
            android:tint="@color/text_muted" />
        <ImageView
            android:id="@+id/day"
            style="@style/WidgetText"
            android:layout_marginStart="4dp"
            android:tint="@color/text_muted" />
    </LinearLayout>
    <LinearLayout
        style="@style/WidgetRow"
        android:layout_marginTop="4dp">
        <ImageView
            android:id="@+id/value"
            style="@style/WidgetText"
            android:tint="@color/text" />
        <ImageView
            android:id="@+id/unit"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:layout_marginStart="4dp"
            android:tint="@color/text_muted" />
        <ImageView
            android:id="@+id/trend"
            style="@style/WidgetText" />
    </LinearLayout>
</LinearLayout>

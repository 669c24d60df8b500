<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetSurface">
    <LinearLayout
        android:id="@+id/content"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="14dp">
        <LinearLayout style="@style/WidgetRow">
            <ImageView
                android:id="@+id/name"
                style="@style/WidgetText"
                android:layout_width="0dp"
                android:layout_weight="1"
                android:tint="@color/text_muted" />
            <ImageView
                android:id="@+id/status"
                style="@style/WidgetStatus" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <ImageView
                android:id="@+id/value"
                style="@style/WidgetText"
                android:tint="@color/text" />
            <ImageView
                android:id="@+id/unit"
                style="@style/WidgetText"
                android:layout_marginStart="4dp"
                android:tint="@color/text_muted" />
        </LinearLayout>
        <ImageView
            android:id="@+id/sparkline"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginVertical="6dp"
            android:layout_weight="1"
            android:importantForAccessibility="no"
            android:scaleType="fitCenter" />
        <LinearLayout style="@style/WidgetRow">
            <ImageView
                android:id="@+id/trend"
                style="@style/WidgetText" />
            <ImageView
                android:id="@+id/day"
                style="@style/WidgetText"
                android:layout_width="0dp"
                android:layout_weight="1"
                android:tint="@color/text_muted"
                android:scaleType="fitEnd" />
        </LinearLayout>
    </LinearLayout>
</FrameLayout>

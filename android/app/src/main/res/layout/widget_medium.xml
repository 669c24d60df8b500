<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetSurface"
    android:orientation="vertical"
    android:padding="8dp">
    <LinearLayout
        style="@style/WidgetRow"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false">
        <FrameLayout
            android:id="@+id/top_start"
            style="@style/WidgetSlot" />
        <FrameLayout
            android:id="@+id/top_end"
            style="@style/WidgetSlot" />
    </LinearLayout>
    <LinearLayout
        android:id="@+id/bottom_row"
        style="@style/WidgetRow"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false">
        <FrameLayout
            android:id="@+id/bottom_start"
            style="@style/WidgetSlot" />
        <FrameLayout
            android:id="@+id/bottom_end"
            style="@style/WidgetSlot" />
    </LinearLayout>
</LinearLayout>

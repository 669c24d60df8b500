<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetSurface">
    <TextView
        android:id="@+id/content"
        style="@style/WidgetMessage"
        android:text="@string/app_name" />
</FrameLayout>

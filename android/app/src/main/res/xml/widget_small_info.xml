<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.rangeline.widgets.WidgetConfigurationActivity"
    android:description="@string/widget_small_description"
    android:initialLayout="@layout/widget_message"
    android:minHeight="110dp"
    android:minWidth="110dp"
    android:previewImage="@drawable/widget_small_preview"
    android:resizeMode="horizontal"
    android:targetCellHeight="2"
    android:targetCellWidth="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen"
    android:widgetFeatures="reconfigurable" />

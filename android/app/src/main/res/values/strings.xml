<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Rangeline</string>
    <string name="widget_small_label">One metric</string>
    <string name="widget_small_description">The latest value, with its chart and trend.</string>
    <string name="widget_medium_label">Up to four metrics</string>
    <string name="widget_medium_description">Values and trends side by side.</string>
    <string name="widget_open_app">Open Rangeline to get started</string>
    <string name="widget_choose_one">Choose a metric</string>
    <string name="widget_choose_four">Choose up to four metrics</string>
    <string name="widget_choose_hint">Choose none to follow the metrics you pinned in Rangeline.</string>
    <string name="widget_choose_empty">No metrics yet. Add one in Rangeline and it appears in this widget.</string>
    <string name="widget_save">Save</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0B0D0C</color>
    <color name="surface">#151817</color>
    <color name="border">#2A2F2C</color>
    <color name="text">#F5F7F6</color>
    <color name="text_muted">#A3ADA7</color>
    <color name="accent">#3DD56D</color>
    <color name="on_accent">#06210F</color>
    <color name="success">#4ADE80</color>
    <color name="danger">#FF7B7B</color>
    <color name="neutral">#7D8781</color>
</resources>

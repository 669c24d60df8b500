<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F3F5F4</color>
    <color name="surface">#FFFFFF</color>
    <color name="border">#E0E5E2</color>
    <color name="text">#0E1511</color>
    <color name="text_muted">#56625B</color>
    <color name="accent">#0A7D33</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="success">#08722E</color>
    <color name="danger">#B7222E</color>
    <color name="neutral">#7F8A84</color>
</resources>

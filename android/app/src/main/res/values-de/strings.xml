<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_label">Eine Kennzahl</string>
    <string name="widget_small_description">Der neueste Wert mit Verlauf und Trend.</string>
    <string name="widget_medium_label">Bis zu vier Kennzahlen</string>
    <string name="widget_medium_description">Werte und Trends auf einen Blick.</string>
    <string name="widget_open_app">Öffne Rangeline, um loszulegen</string>
    <string name="widget_choose_one">Wähle eine Kennzahl</string>
    <string name="widget_choose_four">Wähle bis zu vier Kennzahlen</string>
    <string name="widget_choose_hint">Ohne Auswahl zeigt das Widget deine angehefteten Kennzahlen.</string>
    <string name="widget_choose_empty">Noch keine Kennzahlen. Lege in Rangeline eine an, dann erscheint sie in diesem Widget.</string>
    <string name="widget_save">Speichern</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#0E3B1E"
        android:pathData="M0,0h108v108h-108z" />
    <path
        android:fillColor="#196131"
        android:pathData="M0,37.4h108v16.8h-108z" />
</vector>

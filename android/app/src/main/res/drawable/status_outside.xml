<?xml version="1.0" encoding="utf-8"?>
<!-- The ring tells this status apart without relying on color. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportWidth="16"
    android:viewportHeight="16">
    <path
        android:fillAlpha="0.3"
        android:fillColor="@color/danger"
        android:pathData="M0,8a8,8 0 1,0 16,0a8,8 0 1,0 -16,0z" />
    <path
        android:fillColor="@color/danger"
        android:pathData="M3,8a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>

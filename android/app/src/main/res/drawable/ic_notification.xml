<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillAlpha="0.35"
        android:fillColor="#FFFFFF"
        android:pathData="M3,4h18a2,2 0 0,1 2,2v4a2,2 0 0,1 -2,2h-18a2,2 0 0,1 -2,-2v-4a2,2 0 0,1 2,-2z" />
    <path
        android:pathData="M3,19L8.5,13.5L12,16L19,8"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M16.4,8a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
</vector>

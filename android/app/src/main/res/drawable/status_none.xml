<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportWidth="16"
    android:viewportHeight="16">
    <path
        android:fillColor="@color/neutral"
        android:pathData="M3,8a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>

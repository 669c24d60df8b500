<?xml version="1.0" encoding="utf-8"?>
<!-- A sketch without text for the launcher's widget picker, so that it suits every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="320dp"
    android:height="152dp"
    android:viewportWidth="200"
    android:viewportHeight="95">
    <path
        android:fillColor="@color/surface"
        android:pathData="M12,0h176a12,12 0 0,1 12,12v71a12,12 0 0,1 -12,12h-176a12,12 0 0,1 -12,-12v-71a12,12 0 0,1 12,-12z" />
    <path
        android:fillColor="@color/success"
        android:pathData="M12,19a3,3 0 1,0 6,0a3,3 0 1,0 -6,0zM106,19a3,3 0 1,0 6,0a3,3 0 1,0 -6,0zM106,61a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z" />
    <path
        android:fillColor="@color/danger"
        android:pathData="M12,61a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z" />
    <path
        android:pathData="M25,19h28M119,19h28M25,61h28M119,61h28"
        android:strokeColor="@color/neutral"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.5" />
    <path
        android:pathData="M16,34h24M110,34h24M16,76h24M110,76h24"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M70,34h18M164,34h18M70,76h18M164,76h18"
        android:strokeColor="@color/border"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="12" />
</vector>

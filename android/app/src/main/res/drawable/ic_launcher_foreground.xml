<?xml version="1.0" encoding="utf-8"?>
<!-- The line of assets/icon.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="23.5"
        android:translateY="20">
        <path
            android:pathData="M18,75L38.5,57L52.5,66L80,42"
            android:strokeColor="#3DD56D"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M72,42a8,8 0 1,0 16,0a8,8 0 1,0 -16,0z" />
    </group>
</vector>

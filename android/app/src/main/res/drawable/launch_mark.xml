<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="94"
        android:translateY="94">
        <path
            android:fillColor="#0E3B1E"
            android:pathData="M26,0h48a26,26 0 0,1 26,26v48a26,26 0 0,1 -26,26h-48a26,26 0 0,1 -26,-26v-48a26,26 0 0,1 26,-26z" />
        <path
            android:fillColor="#196131"
            android:pathData="M0,29h100v28h-100z" />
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

<?xml version="1.0" encoding="utf-8"?>
<!-- A sketch without text for the launcher's widget picker, so that it suits every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/surface"
        android:pathData="M20,0h120a20,20 0 0,1 20,20v120a20,20 0 0,1 -20,20h-120a20,20 0 0,1 -20,-20v-120a20,20 0 0,1 20,-20z" />
    <path
        android:pathData="M18,22h44"
        android:strokeColor="@color/neutral"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:fillColor="@color/success"
        android:pathData="M135,22a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
    <path
        android:pathData="M22,48h52"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="16" />
    <path
        android:pathData="M16,76L34,88L54,83L74,97L96,87L120,104L142,107"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M138,107a4,4 0 1,0 8,0a4,4 0 1,0 -8,0z" />
    <path
        android:pathData="M24,136h32"
        android:strokeColor="@color/border"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="20" />
    <path
        android:pathData="M114,136h28"
        android:strokeColor="@color/neutral"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
</vector>

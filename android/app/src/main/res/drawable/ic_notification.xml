<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M34.5 49l9.5 9.5 17-20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M25.5 29.7a29 29 0 0 0 0 36.6M70.5 29.7a29 29 0 0 1 0 36.6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M15.4 21.5a42 42 0 0 0 0 53M80.6 21.5a42 42 0 0 1 0 53"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M4,12 l8,-8 a5.657,5.657 0 0 1 8,8 l-8,8 a5.657,5.657 0 0 1 -8,-8 z M4,12 h4.2 l2,3.8 l3.6,-7.6 l2,3.8 H20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>

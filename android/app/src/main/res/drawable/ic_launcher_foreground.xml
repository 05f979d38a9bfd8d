<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.125"
        android:scaleY="2.125"
        android:translateX="28.5"
        android:translateY="28.5">
        <path
            android:pathData="M4,12 l8,-8 a5.657,5.657 0 0 1 8,8 l-8,8 a5.657,5.657 0 0 1 -8,-8 z M4,12 h4.2 l2,3.8 l3.6,-7.6 l2,3.8 H20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
    </group>
</vector>

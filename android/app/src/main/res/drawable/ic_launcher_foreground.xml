<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="22">
        <path
            android:name="door"
            android:fillColor="@color/brand_lime"
            android:fillType="evenOdd"
            android:pathData="M21,40V21a11,11 0,0 1,22 0V40zM36.18,28.6a1.54,1.54 0,0 0,3.08 0a1.54,1.54 0,0 0,-3.08 0z" />
        <path
            android:name="steps"
            android:fillColor="@android:color/white"
            android:pathData="M19.25,43h25.5a2.25,2.25 0,0 1,0 4.5h-25.5a2.25,2.25 0,0 1,0 -4.5zM14.25,50h35.5a2.25,2.25 0,0 1,0 4.5h-35.5a2.25,2.25 0,0 1,0 -4.5z" />
    </group>
</vector>

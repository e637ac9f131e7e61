<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="-8"
        android:translateY="-8">
        <path
            android:name="door"
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="M21,40V21a11,11 0,0 1,22 0V40zM36.18,28.6a1.54,1.54 0,0 0,3.08 0a1.54,1.54 0,0 0,-3.08 0z" />
        <path
            android:name="steps"
            android:fillColor="@android:color/white"
            android:pathData="M19.25,43h25.5a2.25,2.25 0,0 1,0 4.5h-25.5a2.25,2.25 0,0 1,0 -4.5zM14.25,50h35.5a2.25,2.25 0,0 1,0 4.5h-35.5a2.25,2.25 0,0 1,0 -4.5z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/mark.svg. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2.5 5.5C9 1.5 10 13.4 17 13.4 M2.5 12C7.5 8.8 11.5 13.4 17 13.4Q19.5 13.4 21.5 12 M2.5 18.5C9 22 10.5 13.4 17 13.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>

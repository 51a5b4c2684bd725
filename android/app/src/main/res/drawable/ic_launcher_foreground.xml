<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg fills the central 36 units, which a launcher's mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15.25" android:translateY="15">
        <path
            android:pathData="M2.5 5.5C9 1.5 10 13.4 17 13.4 M2.5 12C7.5 8.8 11.5 13.4 17 13.4Q19.5 13.4 21.5 12 M2.5 18.5C9 22 10.5 13.4 17 13.4"
            android:strokeColor="#22D3EE"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>

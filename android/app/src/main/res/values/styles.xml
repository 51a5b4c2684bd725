<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible between the launch screen and the first render. -->
        <item name="android:windowBackground">@color/brand_indigo</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/brand_indigo</item>
        <item name="android:navigationBarColor">@color/brand_indigo</item>
    </style>
</resources>

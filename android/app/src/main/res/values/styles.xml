<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- Colours the date and time dialogs and the text selection handles. -->
        <item name="colorAccent">@color/action</item>
    </style>

    <!-- Android 12 and later draw the launcher icon themselves and ignore launch_screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

</resources>

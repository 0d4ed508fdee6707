<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen's colour. -->
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">#ffc107</item>
    </style>
</resources>

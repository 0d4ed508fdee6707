<!-- The status bar needs a plain shape: an adaptive icon there crashes Android 8.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#fff"
        android:pathData="M6,16a6,6 0,0 1,12 0Z" />
    <path
        android:pathData="M2,19H22M12,4V7M3.5,7.5L5.6,9.6M20.5,7.5L18.4,9.6"
        android:strokeColor="#fff"
        android:strokeWidth="2" />
</vector>

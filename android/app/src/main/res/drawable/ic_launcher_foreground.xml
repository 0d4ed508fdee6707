<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M28,46V38H37M71,38H80V46M80,62V70H71M37,70H28V62"
        android:strokeColor="#fff"
        android:strokeWidth="2.5" />
    <path
        android:pathData="M38,45H70V63H38Z"
        android:strokeColor="#ffc107"
        android:strokeWidth="3.5" />
    <path
        android:pathData="M50.5,54H57.5M54,50.5V57.5"
        android:strokeColor="#fff"
        android:strokeWidth="1.5" />
</vector>

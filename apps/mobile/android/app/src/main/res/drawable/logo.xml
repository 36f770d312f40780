<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/solid"
        android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1-22 22h-52a22 22 0 0 1-22-22v-52a22 22 0 0 1 22-22z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M29 22h19a26 26 0 0 1 0 52H29a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z" />
    <path
        android:pathData="M36 37h17M36 48h25M36 59h12"
        android:strokeColor="@color/solid"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
</vector>

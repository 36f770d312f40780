<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The mark fills the middle 72 units. Its lines are holes, so that a themed icon keeps them. -->
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M29 22h19a26 26 0 0 1 0 52H29a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z M36 34.25h17a2.75 2.75 0 0 1 0 5.5h-17a2.75 2.75 0 0 1 0-5.5z M36 45.25h25a2.75 2.75 0 0 1 0 5.5h-25a2.75 2.75 0 0 1 0-5.5z M36 56.25h12a2.75 2.75 0 0 1 0 5.5h-12a2.75 2.75 0 0 1 0-5.5z" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="57"
    android:viewportHeight="57">
    <group android:translateX="16.5" android:translateY="16.5">
        <path
            android:pathData="M18,6 L7,17 L2,12 M22,10 L14.5,17.5 L13,16"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.25" />
    </group>
</vector>

<!-- A launcher shows the middle two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="@color/heading" android:fillType="evenOdd" android:pathData="@string/mark_towers" />
    </group>
</vector>

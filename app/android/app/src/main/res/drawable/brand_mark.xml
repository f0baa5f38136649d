<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path android:fillColor="@color/accent" android:pathData="@string/mark_tile" />
    <path android:fillColor="@color/heading" android:fillType="evenOdd" android:pathData="@string/mark_towers" />
</vector>

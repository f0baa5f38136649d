<!-- src/device/notifications.ts asks for it by name. Android uses only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="22"
    android:viewportHeight="22">
    <group android:translateX="-5" android:translateY="-5">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/mark_towers" />
    </group>
</vector>

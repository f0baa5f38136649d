<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary" />
    <item android:drawable="@drawable/brand_mark" android:gravity="center" />
</layer-list>

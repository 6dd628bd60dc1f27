<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item android:width="72dp" android:height="72dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="20dp" />
        </shape>
    </item>
    <item
        android:width="108dp"
        android:height="108dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>

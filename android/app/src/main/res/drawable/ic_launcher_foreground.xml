<!-- The mark of src/assets/images/logo.svg. The check is a hole, so the themed icon shows it too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M17,54a19,6.5 0 1,0 38,0a19,6.5 0 1,0 -38,0z"
            android:strokeAlpha="0.55"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.5" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M36,12c-8.3,0 -15,6.6 -15,14.8C21,37.5 36,54 36,54s15,-16.5 15,-27.2C51,18.6 44.3,12 36,12zM28.26,28.74L32.76,33.24A1.75,1.75 0 0,0 35.27,33.2L43.77,24.2A1.75,1.75 0 0,0 41.23,21.8L33.96,29.49L30.74,26.26A1.75,1.75 0 0,0 28.26,28.74z" />
    </group>
</vector>

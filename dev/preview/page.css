@font-face {
  font-family: Montserrat-Regular;
  src: url('../../src/assets/fonts/Montserrat-Regular.ttf');
}

@font-face {
  font-family: Montserrat-Medium;
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbars nor focus rings on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* An iframe has no insets, so pad the element that react-native-safe-area-context measures. */
.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 28px !important;
}

/* Set by fontScale.ts. The sizes must override the inline styles of react-native-web. */
[data-font-scaled] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}

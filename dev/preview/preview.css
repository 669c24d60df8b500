/* The families are the fonts' PostScript names, as on a phone. */
@font-face {
  font-family: 'Poppins-Regular';
  src: url('/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  font-weight: 900;
  src: url('/node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

#status {
  margin: auto;
  color: #56625b;
  font-family: 'Poppins-Regular', sans-serif;
}

/* A phone has no scroll bar gutters, and its text fields show focus themselves. */
* {
  scrollbar-width: none;
}
input,
textarea,
[tabindex='-1'] {
  outline: none;
}
:focus-visible {
  outline-offset: -2px;
}

/* A phone's multiline text input grows with its text. */
textarea {
  field-sizing: content;
}

/* Safe-area insets of a phone with a notch, a small phone and a tablet. */
.system-bars {
  --inset-top: 54px;
  --inset-bottom: 28px;
}
@media (max-width: 359px) {
  .system-bars {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}
@media (min-width: 700px) {
  .system-bars {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding that uses it. */
.system-bars [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* Makes the browser look like a phone: no focus rings, no scroll bars, and system bars. */

* {
  scrollbar-width: none;
}

:is(input, textarea):focus {
  outline: none;
}

body::before,
body::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

/* The status bar and the home indicator have no height unless safe-area insets are emulated. */
body::before {
  content: '9:41';
  top: 0;
  left: 36px;
  height: env(safe-area-inset-top);
  overflow: hidden;
  color: white;
  font: 600 15px / env(safe-area-inset-top) sans-serif;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: white;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* The browser's Switch ignores `thumbColor` while it is on, and paints the thumb teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}

:root {
  /* Pages and slides keep their own colors in the dark theme. */
  --paper: #fff;
  --ink: #000;
  --match: #ffd84d;
  --current-match: #ff9632;
  /* Lets the end of the document scroll clear of the app's floating controls. */
  --end-space: calc(var(--bottom-inset, 0px) + 72px);

  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--surface-muted);
}

body.is-plain {
  background: var(--surface);
  color: var(--text);
  font-family: Manrope, system-ui, sans-serif;
  font-weight: 500;
}

#scroller {
  position: fixed;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
}

.sizer {
  overflow: hidden;
  overflow: clip;
  padding-bottom: var(--end-space);
}

.surface {
  box-sizing: border-box;
  transform-origin: 0 0;
}

/* Scales the existing pixels during a pinch. Removing it redraws them sharply. */
.is-zooming .surface {
  will-change: transform;
}

mark {
  border-radius: 2px;
  background: var(--match);
  color: var(--ink);
}

mark.is-current {
  background: var(--current-match);
}

.text-surface {
  padding: 16px 16px 0;
  font-size: 15px;
  line-height: 1.55;
}

.text-block {
  contain-intrinsic-size: auto 4000px;
  content-visibility: auto;
  overflow-wrap: anywhere;
  tab-size: 4;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

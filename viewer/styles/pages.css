.page-list {
  padding: 12px 12px 0;
  color: var(--ink);
  color-scheme: light;
}

.page {
  --scale-round-x: 1px;
  --scale-round-y: 1px;

  position: relative;
  overflow: hidden;
  overflow: clip;
  background: var(--paper);
}

.page + .page {
  margin-top: 12px;
}

.page.is-damaged {
  background: repeating-linear-gradient(-45deg, var(--paper) 0 12px, var(--surface-muted) 0 24px);
}

.page > canvas,
.pdf-link {
  position: absolute;
}

.pdf-link {
  z-index: 1;
}

.pdf-link:active {
  background: var(--accent);
  opacity: 0.4;
}

.page > .slide {
  position: absolute !important;
  font-family: sans-serif;
  transform-origin: 0 0;
}

/* pdf.js positions each run of text through these class names and variables. */
.textLayer {
  --min-font-size: 1;

  position: absolute;
  inset: 0;
  z-index: 0;
  line-height: 1;
  outline: none;
  transform-origin: 0 0;
}

.textLayer[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.textLayer[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.textLayer[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

.textLayer :is(span, br) {
  position: absolute;
  z-index: 1;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
  white-space: pre;
}

.textLayer .markedContent {
  display: contents;
}

.textLayer mark {
  color: transparent;
  opacity: 0.45;
}

.textLayer ::selection {
  background: rgb(0 100 255 / 25%);
}

.textLayer br::selection {
  background: transparent;
}

/* Keeps a selection that is dragged into the margin from jumping to the end of the page. */
.textLayer .endOfContent {
  position: absolute;
  inset: 100% 0 0;
  -webkit-user-select: none;
  user-select: none;
}

.textLayer.selecting .endOfContent {
  top: 0;
}

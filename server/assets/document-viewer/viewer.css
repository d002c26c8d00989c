:root {
  --zoom: 1;
  color-scheme: light dark;
  background: var(--surfaceVariant);
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  display: flow-root;
  margin: 0;
}

.page,
.photo {
  display: block;
  width: calc(100% * var(--zoom) - 16px);
  margin: 8px;
  border-radius: 4px;
  background: white;
}

.page {
  position: relative;
  overflow: hidden;
  --scale-round-x: 1px;
  --scale-round-y: 1px;
}

.page > * {
  position: absolute;
}

.page canvas {
  width: 100%;
  height: 100%;
}

/* PDF.js positions each span and sets these custom properties on it. */
.text-layer {
  line-height: 1;
  transform-origin: 0 0;
}

.text-layer[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.text-layer[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.text-layer[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

.text-layer > * {
  position: absolute;
  color: transparent;
  white-space: pre;
  font-size: calc(var(--font-height, 0px) * var(--total-scale-factor) * var(--min-font-size));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

.text-layer ::selection {
  color: transparent;
  background: color-mix(in srgb, var(--primary) 30%, transparent);
}

.hiddenCanvasElement,
.text-mode .page,
:root:not(.text-mode) .pdf-text {
  display: none;
}

:root.text-mode,
:root:has([data-format^='doc'], [data-format='text']) {
  background: var(--surface);
}

.sheet,
[role='status'] {
  padding: 16px;
  background: var(--surface);
  color: var(--onSurface);
  font:
    calc(16px * (1 + (var(--zoom) - 1) / 2)) / 1.45 'Geist Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

[role='status'] {
  width: min(20rem, 100% - 64px);
  margin: 30vh auto 0;
  border-radius: 16px;
  text-align: center;
  text-wrap: balance;
}

.sheet :is(h1, h2, h3, h4, h5, h6) {
  margin: 1.1em 0 0.35em;
  font-size: 1.15em;
  line-height: 1.25;
}

.sheet h1 {
  font-size: 1.35em;
}

.sheet :is(p, ul, ol, table) {
  margin: 0.5em 0;
}

.sheet p {
  white-space: pre-wrap;
  tab-size: 4;
}

.sheet :is(ul, ol) {
  padding-inline-start: 1.4em;
}

.sheet > :first-child {
  margin-top: 0;
}

.sheet a[href] {
  color: var(--primary);
}

.sheet img {
  display: block;
  max-width: 100%;
  margin: 0.25em 0;
  background: white;
}

.sheet table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
}

.sheet :is(td, th) {
  min-width: 3em;
  padding: 0 0.5em;
  border: 1px solid var(--outlineVariant);
  text-align: start;
  vertical-align: top;
}

/* Cells share a line only where each fits without wrapping. */
.sheet .layout > * {
  display: block;
}

.sheet .layout > * > tr {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 1.5em;
}

.sheet .layout > * > tr + tr {
  border-top: 1px solid var(--outlineVariant);
}

.sheet .layout > * > tr > * {
  min-width: 0;
  padding: 0;
  border: 0;
}

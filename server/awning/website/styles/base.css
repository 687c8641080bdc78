:root {
  --surface: #fff;
  --text: #1f1528;
  --text-muted: #665e70;
  --input-border: #cfc7d9;
  --neutral-tint: #f1eef4;
  --success: #166534;
  --danger: #b4122b;
  --gutter: clamp(16px, 4vw, 40px);
  --shadow: 0 4px 18px color-mix(in srgb, var(--primary-deep) 16%, transparent);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  scroll-padding-block: 96px;
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem / var(--script-line-height, 1.5) var(--body-font);
  overflow-wrap: break-word;
}
h1,
h2,
h3,
.heading,
.price,
.brand {
  font-family: var(--heading-font);
  font-weight: 700;
  line-height: var(--script-line-height, 1.2);
}
h1,
.headline {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
}
h2 {
  font-size: clamp(1.375rem, 2.4vw, 1.75rem);
}
h3,
.heading,
.price,
.card h2:not(.headline) {
  font-size: 1.3125rem;
}
strong {
  display: block;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
ol,
fieldset,
legend {
  padding: 0;
  border: 0;
  list-style: none;
}
legend {
  width: 100%;
  margin-block-end: 12px;
}
hr {
  border: 0;
  border-block-start: 1px solid var(--border);
}
img {
  display: block;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[hidden],
[data-region]:empty {
  display: none !important;
}
.muted,
.caption {
  color: var(--text-muted);
}
.caption {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}
.multiline {
  white-space: pre-line;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-chevron {
  width: 16px;
}
[dir="rtl"] .icon-chevron {
  scale: -1 1;
}
.photo {
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  border-radius: 20px;
  background: var(--primary-tint);
  object-fit: cover;
}
.photo.placeholder {
  padding: 20%;
  object-fit: contain;
}
.row > .photo,
.brand .photo {
  flex: none;
  width: 48px;
  border-radius: 14px;
}
.row > .placeholder,
.brand .placeholder {
  padding: 8px;
}
@media (prefers-reduced-motion: no-preference) {
  a,
  button,
  .chip,
  .slot,
  .photo {
    transition: 0.15s;
    transition-property: background, box-shadow, scale, filter;
  }
}
@media (scripting: none) {
  .script-only {
    display: none !important;
  }
}

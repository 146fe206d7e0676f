@font-face {
  font-family: Inter;
  font-weight: 500 800;
  font-display: swap;
  unicode-range: U+20-7E, U+A3, U+B7, U+2026;
  src: url("@fonts/inter-everyday.woff2") format("woff2");
}

/* Fetched only by a page with an accent, a dash or a curly quote on it. */
@font-face {
  font-family: Inter;
  font-weight: 500 800;
  font-display: swap;
  unicode-range: U+C0-FF, U+2013-201D;
  src: url("@fonts/inter-accents.woff2") format("woff2");
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  color-scheme: dark;
  background: var(--colour-ground);
}

body {
  margin: 0;
  min-height: 100dvh;
  background: var(--gradient-ground) fixed;
  color: var(--colour-text);
  font:
    500 var(--type-body) / 1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.2;
}

h1 {
  font-size: var(--type-title);
  letter-spacing: -0.02em;
}

h2 {
  font-size: var(--type-heading);
}

h3 {
  font-size: var(--type-body);
}

a {
  color: var(--colour-cyan);
}

button,
input,
select,
textarea {
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--colour-cyan);
  outline-offset: 2px;
}

.panel {
  padding: var(--space-md);
  border: 1px solid var(--colour-edge);
  border-radius: var(--radius-md);
  background: var(--colour-card);
}

.soft {
  color: var(--colour-text-soft);
}

.muted {
  color: var(--colour-text-muted);
  font-size: var(--type-small);
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

[data-tone="info"] {
  --tone: var(--colour-cyan);
  --tone-wash: var(--colour-cyan-wash);
}

[data-tone="good"] {
  --tone: var(--colour-good);
  --tone-wash: var(--colour-good-wash);
}

[data-tone="warning"] {
  --tone: var(--colour-warning);
  --tone-wash: var(--colour-warning-wash);
}

[data-tone="danger"] {
  --tone: var(--colour-danger);
  --tone-wash: var(--colour-danger-wash);
}

[data-tone="neutral"] {
  --tone: var(--colour-text-soft);
  --tone-wash: var(--colour-wash);
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}

/* What has only just moved, and a row that keeps its place for a moment after it has gone. */
[data-settling] {
  pointer-events: none;
}

:is(tr, li)[inert] {
  opacity: 0.45;
}

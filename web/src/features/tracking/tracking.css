.tracking {
  max-width: 560px;
  margin-inline: auto;
  padding: 0 var(--space-sm) var(--space-xl);
}

.tracking-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
  padding: var(--space-sm) var(--space-xxs);
}

.tracking-header strong {
  font-size: var(--type-heading);
  font-weight: 800;
}

.tracking-main,
.tracking-column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-sm);
}

.tracking h1 {
  margin-block: 2px var(--space-xxs);
  font-size: min(var(--type-title), 7vw);
}

.tracking-steps {
  display: flex;
  gap: var(--space-xxs);
}

.tracking-steps span {
  flex: 1;
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--colour-edge);
}

.tracking-steps [data-done="true"] {
  background: var(--colour-cyan);
}

.tracking-driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

.tracking-driver svg {
  color: var(--colour-cyan);
}

.tracking-driver > span:first-of-type {
  flex: 1 1 6rem;
}

.tracking-driver .number-plate {
  font-size: var(--type-heading);
}

.tracking-code {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-sm);
}

.tracking-code > div {
  flex: 1 1 9rem;
}

.tracking-code > strong {
  color: var(--colour-cyan);
  font-size: calc(var(--type-title) * 1.3);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.12em;
}

.tracking-map {
  height: 340px;
}

.tracking-distance {
  position: absolute;
  top: var(--space-xs);
  right: var(--space-xs);
  display: grid;
  max-width: calc(100% - 76px);
  padding: var(--space-xxs) var(--space-sm);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-md);
  background: var(--colour-ground);
  color: var(--tone);
  text-align: right;
}

.tracking-distance strong {
  font-size: var(--type-heading);
  font-weight: 800;
}

.tracking-distance span {
  color: var(--colour-text-soft);
  font-size: var(--type-small);
}

.tracking-choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.tracking-choices > * {
  flex: 1 1 auto;
}

.tracking-safety ul {
  display: grid;
  gap: var(--space-xs);
  margin: 0;
  padding-left: var(--space-lg);
}

@media (min-width: 900px) {
  .tracking[data-wide="true"] {
    max-width: 1120px;
  }

  [data-wide="true"] .tracking-main {
    grid-template: auto 1fr / 420px minmax(0, 1fr);
    align-items: start;
  }

  .tracking-place {
    grid-area: 1 / 2 / 3;
  }

  .tracking-map {
    height: 500px;
  }
}

/* What the server puts in the page, seen until the script has loaded. */
.tracking-first {
  display: grid;
  gap: var(--space-sm);
  max-width: 560px;
  margin-inline: auto;
  padding: 88px var(--space-xl);
  font-family: system-ui, sans-serif;
}

.tracking-first strong {
  color: var(--colour-cyan);
  font-size: var(--type-title);
}

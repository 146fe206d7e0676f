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
  padding: var(--space-xs) var(--space-xxs);
}

.tracking-header > div {
  flex: 1 1 9rem;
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

.tracking-status {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
}

.tracking h1 {
  margin-block: 2px;
  font-size: clamp(1.25rem, 6.6vw, var(--type-title));
}

.tracking-eta strong {
  color: var(--colour-cyan);
  font-size: var(--type-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.1;
}

.tracking-question[data-tone] {
  gap: var(--space-xs);
  border-color: var(--tone);
}

.tracking-emergency {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-sm);
  border: 1px solid var(--tone);
  border-radius: var(--radius-md);
  background: var(--tone-wash);
}

.tracking-emergency p {
  flex: 1 1 11rem;
  font-size: var(--type-small);
  line-height: 1.3;
}

.tracking-emergency strong {
  display: block;
  color: var(--tone);
  font-size: var(--type-body);
  font-weight: 800;
}

.tracking-emergency .press {
  padding-inline: var(--space-xs);
  background: var(--tone);
  color: var(--colour-text-on-bright);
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
  background: var(--tone);
}

.tracking-driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

.tracking-driver > :first-child {
  flex: 1 1 6rem;
}

.tracking-driver .number-plate {
  font-size: var(--type-heading);
}

.tracking-code {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-sm);
  padding-block: var(--space-xs);
}

.tracking-code > strong {
  color: var(--colour-cyan);
  font-size: var(--type-title);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.12em;
  line-height: 1.1;
}

.tracking-code > p {
  flex-basis: 100%;
}

/* It takes what is left of the first screen, so that the truck is seen without scrolling. */
.tracking-map {
  --cards: 22rem;
  --warning: 0rem;

  display: flex;
  flex-direction: column;
  min-height: clamp(14rem, 100svh - var(--cards) - var(--warning), 27rem);
  overflow: hidden;
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-md);
  background: var(--colour-card);
}

.tracking:has(.tracking-emergency) .tracking-map {
  --warning: 6rem;
}

.tracking-map .job-map {
  flex: 1;
  height: auto;
  min-height: 0;
  border: 0;
  border-radius: 0;
}

.tracking-distance {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-xs);
  padding: 6px var(--space-sm);
  border-bottom: 1px solid var(--colour-edge);
  color: var(--tone);
}

.tracking-distance strong {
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

@media (height < 44rem) {
  .tracking-main,
  .tracking-column,
  .tracking-status {
    gap: var(--space-xs);
  }

  .tracking-status {
    padding-block: var(--space-xs) var(--space-sm);
  }

  .tracking-status .soft {
    font-size: var(--type-small);
  }

  .tracking-driver .number-plate {
    font-size: var(--type-body);
  }

  .tracking-map {
    --cards: 18.5rem;
  }
}

@media (width >= 56rem) {
  .tracking[data-wide="true"] {
    max-width: 1120px;
  }

  [data-wide="true"] .tracking-main {
    grid-template: auto 1fr / 26rem minmax(0, 1fr);
    align-items: start;
  }

  .tracking-place {
    grid-area: 1 / 2 / 3;
  }

  .tracking-map {
    min-height: 500px;
  }
}

.job-form-part {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm) var(--space-lg);
}

.job-form-part > h2 {
  grid-column: 1 / -1;
}

.job-form-part .job-map {
  border-radius: var(--radius-sm);
}

.job-form-ways {
  margin: var(--space-xxs) 0;
  padding-left: var(--space-lg);
}

.job-form-ways b {
  white-space: nowrap;
}

.job-form-bar {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin: 0 calc(-1 * var(--gutter)) calc(-1 * var(--space-lg));
  padding: var(--space-xs) var(--gutter);
  border-top: 1px solid var(--colour-edge-strong);
  background: var(--colour-panel);
}

.job-form-shortcut {
  display: none;
  margin-right: auto;
}

@container (width >= 54rem) {
  .job-form-part:has(.job-map) {
    grid-template-columns: minmax(0, 4fr) minmax(0, 3fr);
  }

  .job-form-shortcut {
    display: block;
  }
}

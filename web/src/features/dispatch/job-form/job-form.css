.job-form-part {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm) var(--space-lg);
}

.job-form-part > h2 {
  grid-column: 1 / -1;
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
  .job-form-shortcut {
    display: block;
  }
}

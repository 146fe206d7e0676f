.job-form {
  max-width: 66rem;
}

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

.job-form-bar {
  position: sticky;
  bottom: var(--space-xs);
  z-index: 1;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-md);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-md);
  background: var(--colour-panel);
  box-shadow: var(--elevation-floating);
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

.job-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xxs) var(--space-sm);
  font-size: var(--type-heading);
  font-weight: 800;
}

.job-summary > * {
  min-width: 0;
}

.job-summary .number-plate {
  font-size: var(--type-body);
}

.job-summary-pay {
  margin-left: auto;
  color: var(--colour-good);
}

.handover {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs) var(--space-md);
  padding-block: var(--space-sm);
}

.job-actions {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 9.5rem), 1fr));
  gap: var(--space-xs);
}

.job-actions .press {
  padding-inline: var(--space-xs);
}

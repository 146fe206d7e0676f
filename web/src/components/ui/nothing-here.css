.nothing-here {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-xxs);
  padding: var(--space-xxl) var(--space-md);
  border: 1px dashed var(--colour-edge);
  border-radius: var(--radius-md);
  text-align: center;
}

.nothing-here svg {
  margin-bottom: var(--space-xxs);
  color: var(--colour-text-muted);
}

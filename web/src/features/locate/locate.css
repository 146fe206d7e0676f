.locate {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  max-width: 480px;
  margin-inline: auto;
  padding: var(--space-lg) var(--space-md);
}

.locate > .press {
  min-height: 56px;
}

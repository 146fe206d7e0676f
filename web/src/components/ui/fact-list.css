.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 9rem), 1fr));
  gap: var(--space-sm) var(--space-md);
}

.facts > [data-wide="true"] {
  grid-column: 1 / -1;
}

.facts dt {
  color: var(--colour-text-muted);
  font-size: var(--type-small);
}

.facts dd {
  font-weight: 600;
  white-space: pre-line;
}

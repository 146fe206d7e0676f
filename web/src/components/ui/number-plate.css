.number-plate {
  display: inline-block;
  padding: 1px var(--space-xs);
  border-radius: var(--space-xxs);
  background: var(--colour-plate);
  color: var(--colour-text-on-bright);
  font-weight: 800;
  letter-spacing: 0.05em;
  white-space: nowrap;
}

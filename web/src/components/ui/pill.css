.pill {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xxs);
  padding: 2px 10px;
  border: 1px solid color-mix(in srgb, var(--tone) 35%, transparent);
  border-radius: var(--radius-pill);
  background: var(--tone-wash);
  color: var(--tone);
  font-size: var(--type-small);
  font-weight: 700;
  white-space: nowrap;
}

@media (width < 20rem) {
  .pill {
    border-radius: var(--radius-md);
    white-space: normal;
  }
}

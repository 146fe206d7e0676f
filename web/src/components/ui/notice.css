.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
  padding: var(--space-sm);
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: var(--radius-sm);
  background: var(--tone-wash);
}

.notice > svg {
  flex: none;
  align-self: start;
  margin-top: 1px;
  color: var(--tone);
}

.notice strong {
  color: var(--tone);
  font-weight: 800;
}

.notice-text {
  flex: 1 1 180px;
  min-width: 0;
}

.notice:has(> .press) > svg {
  align-self: center;
}

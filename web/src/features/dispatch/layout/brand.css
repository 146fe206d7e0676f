.desk-brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.desk-app-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-sm);
  background: var(--gradient-action);
  color: var(--colour-text-on-bright);
}

.desk-brand-name {
  display: grid;
  min-width: 0;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.desk-brand-name strong {
  font-weight: 800;
}

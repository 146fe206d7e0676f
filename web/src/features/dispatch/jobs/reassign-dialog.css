.operator-picker {
  max-height: 16rem;
  overflow-y: auto;
  border: 1px solid var(--colour-edge);
  border-radius: var(--radius-sm);
}

.operator-picker > * {
  padding: var(--space-xs) var(--space-sm);
}

.operator-picker > * + * {
  border-top: 1px solid var(--colour-edge);
}

.operator-picker label {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-sm);
  cursor: pointer;
}

.operator-picker label:has(:checked) {
  background: var(--colour-cyan-wash);
}

.operator-picker label:has(:disabled) {
  color: var(--colour-text-muted);
  cursor: not-allowed;
}

.operator-picker input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--colour-cyan);
}

@media (width < 20rem) {
  .operator-picker label {
    grid-template-columns: auto minmax(0, 1fr);
  }

  .operator-picker .pill {
    grid-column: 2;
    justify-self: start;
  }
}

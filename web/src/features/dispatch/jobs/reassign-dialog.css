.operator-picker {
  max-height: clamp(10rem, 36dvh, 18rem);
  overflow-y: auto;
  border: 1px solid var(--colour-edge);
  border-radius: var(--radius-sm);
}

.operator-picker :is(li, p) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-sm);
  padding: var(--space-xs) var(--space-sm);
}

.operator-picker-list li + li {
  border-top: 1px solid var(--colour-edge);
}

.operator-picker a {
  align-content: center;
  min-height: var(--tap-control);
  margin-left: auto;
}

.operator-picker label {
  display: grid;
  flex: 1 1 14rem;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-sm);
  cursor: pointer;
}

.operator-picker .cluster {
  row-gap: 2px;
}

.operator-picker strong {
  min-width: 0;
}

.operator-picker li:has(:checked) {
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

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12.5rem), 1fr));
  align-content: start;
  gap: var(--space-sm) var(--space-md);
}

.field {
  display: grid;
  align-content: start;
  gap: var(--space-xxs);
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field-grid > [data-span="full"] {
  grid-column: 1 / -1;
}

.field > label,
.field > legend {
  padding: 0;
  color: var(--colour-text-soft);
  font-size: var(--type-small);
  font-weight: 700;
}

.field > legend {
  margin-bottom: var(--space-xxs);
}

.field-box,
.choices {
  min-height: var(--tap-control);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-sm);
  background: var(--colour-ground);
}

.field-box {
  text-overflow: ellipsis;
  width: 100%;
  padding: 10px var(--space-sm);
  color: var(--colour-text);
  outline-offset: -1px;
  resize: vertical;
}

.field-box::placeholder {
  color: var(--colour-text-muted);
}

.field-box[aria-invalid="true"],
.choices[data-invalid="true"] {
  border-color: var(--colour-danger);
  outline-color: var(--colour-danger);
}

.field-error {
  color: var(--colour-danger);
  font-size: var(--type-small);
  font-weight: 600;
}

.choices {
  display: flex;
  flex-wrap: wrap;
}

.choices label {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-width: var(--tap-control);
  min-height: calc(var(--tap-control) - 2px);
  padding-inline: var(--space-sm);
  border-radius: calc(var(--radius-sm) - 1px);
  color: var(--colour-text-soft);
  font-weight: 700;
  text-align: center;
  overflow-wrap: anywhere;
}

.choices input {
  position: absolute;
  inset: -1px;
  width: calc(100% + 2px);
  height: calc(100% + 2px);
  margin: 0;
  border-radius: var(--radius-sm);
  appearance: none;
  cursor: pointer;
}

.choices label:hover {
  background: var(--colour-wash);
}

.choices label:has(:checked) {
  background: var(--tone-wash);
  box-shadow: inset 0 0 0 1px var(--tone);
  color: var(--tone);
}

@container (width >= 40rem) {
  .field-grid > [data-span="two"] {
    grid-column: span 2;
  }
}

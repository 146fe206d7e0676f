.rota-row {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-sm);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--colour-edge);
}

.rota-row > .field {
  flex: 1 1 5rem;
}

.rota-row > fieldset.field {
  flex: 0 1 auto;
}

.rota-row > .field:has([type="tel"]) {
  flex: 3 1 10rem;
}

.rota-row-tools {
  display: flex;
  justify-content: flex-end;
  width: calc(2 * var(--tap-control));
  margin-top: 1.45rem;
}

.modal {
  width: min(30rem, 100vw - var(--space-lg));
  max-width: none;
  padding: var(--space-sm) var(--space-lg) var(--space-lg);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-lg);
  background: var(--colour-panel);
  box-shadow: var(--elevation-floating);
  color: inherit;
}

.modal[data-wide="true"] {
  width: min(64rem, 100vw - var(--space-lg));
}

.modal::backdrop {
  background: var(--colour-scrim);
}

.modal-head h2 {
  min-width: 0;
}

.modal-head > .press {
  flex: none;
}

.modal-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  margin: 0 calc(-1 * var(--space-sm)) var(--space-xs) 0;
}

/* A button here may hold somebody's name, which can be wider than the dialog. */
.modal .press {
  overflow-wrap: anywhere;
}

.press {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-width: var(--tap-control);
  min-height: var(--tap-control);
  padding: var(--space-xxs) var(--space-md);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-sm);
  background: var(--colour-wash);
  color: var(--colour-text);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  user-select: none;
  transition: filter 0.1s;
}

.press svg {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
}

.press:hover {
  filter: brightness(1.15);
}

.press:active {
  filter: brightness(0.85);
}

.press:disabled {
  opacity: 0.55;
  filter: none;
  cursor: not-allowed;
}

.press[data-variant="primary"] {
  border: 0;
  background: var(--gradient-action);
  color: var(--colour-text-on-bright);
  font-weight: 800;
}

.press[data-variant="danger"] {
  border-color: var(--colour-danger);
  background: var(--colour-danger-wash);
  color: var(--colour-danger);
}

.press[data-variant="quiet"] {
  padding-inline: var(--space-xs);
  border-color: transparent;
  background: none;
  color: var(--colour-cyan);
}

.press-spinner {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: press-spin 0.7s linear infinite;
}

@keyframes press-spin {
  to {
    rotate: 1turn;
  }
}

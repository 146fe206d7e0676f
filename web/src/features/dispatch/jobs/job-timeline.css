.timeline li {
  position: relative;
  margin-left: 5px;
  padding: 0 0 var(--space-sm) var(--space-lg);
  border-left: 1px solid var(--colour-edge-strong);
}

.timeline li:last-child {
  border-color: transparent;
}

.timeline li::before {
  position: absolute;
  top: 0;
  left: -6px;
  width: 11px;
  height: 11px;
  border-radius: 50%;
  background: var(--tone);
  content: "";
}

.timeline li > * {
  position: relative;
  top: -5px;
}

.timeline li:has(details)::before {
  border: 2px solid var(--tone);
  background: var(--colour-ground-raised);
}

.timeline-meta {
  display: block;
}

.timeline summary {
  min-height: var(--tap-control);
  color: var(--colour-text-soft);
  cursor: pointer;
}

.timeline blockquote {
  margin: var(--space-xs) 0;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--colour-wash);
  font-size: var(--type-small);
}

.place-box {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: var(--space-sm) var(--space-lg);
}

.place-box > .field-grid {
  flex: 4 1 28rem;
  min-width: 0;
}

.place-box > .job-map {
  flex: 3 1 21rem;
  height: auto;
  border-radius: var(--radius-sm);
}

.place-search .cluster {
  margin-top: var(--space-xs);
}

.place-search-anchor {
  position: relative;
}

.place-search-list {
  position: absolute;
  inset: calc(100% + 2px) 0 auto;
  z-index: 2;
  margin: 0;
  padding: var(--space-xxs);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-sm);
  background: var(--colour-panel);
  box-shadow: 0 12px 32px var(--colour-ground);
  list-style: none;
}

.place-search-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: space-between;
  column-gap: var(--space-sm);
  min-height: var(--tap-control);
  padding: var(--space-xxs) var(--space-xs);
  border-radius: calc(var(--radius-sm) - 4px);
  cursor: pointer;
}

.place-search-list li[aria-selected="true"] {
  background: var(--colour-cyan-wash);
  box-shadow: inset 0 0 0 1px var(--colour-cyan);
}

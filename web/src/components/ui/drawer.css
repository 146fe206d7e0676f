.drawer {
  position: relative;
  min-width: 0;
  overflow-y: auto;
  border-left: 1px solid var(--colour-edge-strong);
  outline: 0;
  background: var(--colour-ground-raised);
  container-type: inline-size;
  scroll-padding-top: 5rem;
}

.drawer-head {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xxs) var(--space-xs);
  min-height: 3.75rem;
  padding: var(--space-xs) 3.75rem var(--space-xs) var(--space-lg);
  border-bottom: 1px solid var(--colour-edge);
  background: var(--colour-ground-raised);
}

.drawer-head h2 {
  min-width: 0;
  margin-right: var(--space-xxs);
}

.drawer-head > .press {
  position: absolute;
  top: var(--space-xs);
  right: var(--space-xs);
}

.drawer-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg) var(--space-xl);
}

.drawer-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  padding-top: var(--space-md);
  border-top: 1px solid var(--colour-edge);
}

.drawer-section-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
}

.desk-nav {
  position: relative;
  display: grid;
  grid-template: auto auto 1fr auto / minmax(0, 1fr);
  gap: var(--space-lg);
  padding: var(--space-lg) var(--space-sm) var(--space-sm);
  overflow-y: auto;
  border-right: 1px solid var(--colour-edge);
  background: var(--colour-card);
}

.desk-nav .desk-brand {
  padding-left: var(--space-xxs);
}

.desk-nav nav {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxs);
}

.desk-nav nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--tap-control);
  padding-inline: var(--space-sm);
  border-radius: var(--radius-sm);
  outline-offset: -2px;
  color: var(--colour-text-soft);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}

.desk-nav nav svg {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
}

.desk-nav nav a:hover {
  background: var(--colour-wash);
}

.desk-nav nav a[aria-current] {
  background: var(--colour-cyan-wash);
  color: var(--colour-cyan);
}

.desk-nav-count {
  min-width: 1.5rem;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: var(--radius-pill);
  background: var(--tone);
  color: var(--colour-text-on-bright);
  font-size: var(--type-small);
  font-weight: 800;
  text-align: center;
}

/* It has a place of its own, so that the first click, which removes it, moves nothing under the pointer. */
.desk-nav-silent {
  display: flex;
  align-items: center;
  align-self: end;
  gap: var(--space-xs);
  padding: var(--space-xxs) var(--space-sm);
  border: 1px solid var(--colour-warning);
  border-radius: var(--radius-sm);
  background: var(--colour-panel);
  color: var(--colour-warning);
  font-size: var(--type-small);
  line-height: 1.25;
}

.desk-nav-silent svg {
  flex: none;
}

.desk-nav-foot {
  display: grid;
  grid-row: 4;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-xxs);
  padding: var(--space-sm) 0 0 var(--space-xs);
  border-top: 1px solid var(--colour-edge);
}

.desk-nav-foot .press {
  grid-area: 1 / 2 / span 2;
}

.desk-nav-email {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 50rem) {
  .desk-nav {
    grid-template: auto auto / minmax(0, 1fr) auto;
    gap: var(--space-xxs);
    padding: var(--space-xs) var(--space-sm);
    border-right: 0;
    border-bottom: 1px solid var(--colour-edge);
  }

  /* One row, which leaves the screen its height. The least used sections come last, and scroll into view. */
  .desk-nav nav {
    flex-direction: row;
    grid-area: 2 / 1 / auto / -1;
    gap: 0;
    overflow-x: auto;
    scrollbar-width: thin;
  }

  .desk-nav nav a {
    flex: 1 0 max(var(--tap-control), 2.5rem);
    flex-direction: column;
    justify-content: center;
    gap: 0;
    min-height: 2.75rem;
    padding: 0;
    font-size: var(--type-small);
  }

  /* Over the brand, which is all that can be spared. */
  .desk-nav-silent {
    position: absolute;
    grid-area: 1 / 1 / 2 / 2;
    inset: 0;
    align-self: stretch;
    padding: 0 var(--space-xs);
  }

  .desk-nav-count {
    position: absolute;
    top: 0;
    left: calc(50% + 0.25rem);
    min-width: 1.125rem;
    padding: 0 var(--space-xxs);
    line-height: 1.125rem;
  }

  .desk-nav-foot {
    display: flex;
    grid-row: 1;
    grid-column: 2;
    padding: 0;
    border: 0;
  }

  .desk-nav-email {
    display: none;
  }
}

@media (width < 40rem) {
  .desk-nav-label {
    font-size: 0;
  }
}

/* A phone with large text. */
@media (width < 20rem) {
  .desk-nav {
    grid-template: auto auto auto / minmax(0, 1fr);
  }

  .desk-nav nav {
    flex-wrap: wrap;
  }

  .desk-nav-foot {
    grid-area: 3 / 1;
    justify-content: space-between;
  }
}

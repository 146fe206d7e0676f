.desk-nav {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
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

.desk-nav-foot {
  display: grid;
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

  .desk-nav nav {
    flex-flow: row wrap;
    grid-area: 2 / 1 / auto / -1;
    gap: 0;
  }

  .desk-nav nav a {
    flex: 1 0 var(--tap-control);
    justify-content: center;
    gap: 0;
    padding: 0;
  }

  .desk-nav-label {
    font-size: 0;
  }

  .desk-nav-count {
    position: absolute;
    top: 0;
    left: 56%;
    min-width: 1.125rem;
    padding: 0 var(--space-xxs);
    line-height: 1.125rem;
  }

  .desk-nav-foot {
    display: flex;
    padding: 0;
    border: 0;
  }

  .desk-nav-email {
    display: none;
  }
}

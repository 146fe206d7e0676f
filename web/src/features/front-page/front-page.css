.front {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 1000px;
  margin-inline: auto;
  padding: clamp(var(--space-lg), 8vh, 80px) var(--space-md);
}

.front header {
  display: grid;
  justify-items: start;
  gap: var(--space-xs);
}

.front-views,
.front-sign-ins dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: var(--space-sm);
}

.front-view {
  display: grid;
  grid-template-rows: auto auto 1fr;
  gap: var(--space-sm);
  padding: var(--space-lg);
}

.front-view > svg {
  color: var(--colour-cyan);
}

.front-tour {
  display: grid;
  gap: var(--space-sm);
}

.front-tour ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  gap: var(--space-md) var(--space-lg);
  margin: 0;
  padding: 0;
  list-style: decimal;
}

.front-tour li {
  margin-left: 1.5em;
}

.front-tour li::marker,
.front-tour kbd {
  color: var(--colour-cyan);
  font: inherit;
  font-weight: 700;
}

.front-tour kbd {
  user-select: all;
}

.front-tour :is(h3, b) {
  color: var(--colour-text);
}

.front-sign-ins h2 {
  margin-bottom: var(--space-sm);
}

.front-sign-ins dd {
  font-weight: 700;
  overflow-wrap: anywhere;
  user-select: all;
}

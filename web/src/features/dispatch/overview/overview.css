.job-tally {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--space-xs) var(--space-sm);
}

.job-tally > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-xs);
  padding: var(--space-xs) var(--space-md);
}

.job-tally dd {
  color: var(--tone);
  font-size: var(--type-title);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
}

@container (width < 40rem) {
  .job-tally {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .job-tally > div {
    padding-inline: var(--space-sm);
  }

  .job-tally dd {
    font-size: var(--type-heading);
  }
}

.overview-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
  gap: var(--space-lg);
}

.overview-part {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.overview-part > :last-child {
  flex: 1 1 auto;
  border-radius: var(--radius-md);
}

.overview-part > .job-map {
  height: min(24rem, 70dvh);
}

.attention {
  max-height: 24rem;
  overflow-y: auto;
  border: 1px solid var(--colour-edge);
  background: var(--colour-card);
}

.attention-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  border-bottom: 1px solid var(--colour-edge);
}

.attention > p,
.attention .press {
  margin: var(--space-xs) var(--space-sm);
}

.attention-item {
  display: grid;
  flex: 1 1 16rem;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-md) var(--space-xs) var(--space-sm);
}

.attention a {
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.attention a:hover {
  background: var(--colour-wash);
}

.attention-icon {
  display: grid;
  place-items: center;
  width: var(--space-xxl);
  height: var(--space-xxl);
  border-radius: var(--radius-sm);
  background: var(--tone-wash);
  color: var(--tone);
}

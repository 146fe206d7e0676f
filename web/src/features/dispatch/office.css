.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-sm);
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

.cluster[data-align="end"] {
  justify-content: flex-end;
}

.cluster[data-align="apart"] {
  justify-content: space-between;
}

.bare-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.unbroken {
  white-space: nowrap;
}

/* An email address or a long name, which would otherwise widen its column. */
.breakable {
  overflow-wrap: anywhere;
}

.toned {
  color: var(--tone);
  font-weight: 700;
}

/* A code that is read out over the phone. */
.spoken-code {
  font-size: var(--type-title);
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.14em;
  line-height: 1.2;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: var(--space-sm);
}

.filters .search-box {
  max-width: 34rem;
}

.search-box {
  position: relative;
  flex: 1 1 18rem;
}

.search-box svg {
  position: absolute;
  top: 50%;
  left: var(--space-sm);
  color: var(--colour-text-muted);
  translate: 0 -50%;
}

.search-box .field-box {
  padding-left: var(--space-xxl);
}

@container (width < 26rem) {
  .filters > fieldset {
    flex-grow: 1;
    font-size: var(--type-small);
  }

  .filters .choices label {
    padding-inline: var(--space-xs);
  }

  /* Too many for one row make two even ones. */
  .filters .choices:has(> :nth-child(5)) label {
    flex-basis: 30%;
    min-width: fit-content;
  }
}

ul.stack:empty {
  display: none;
}

.modal .place-box > .job-map {
  min-height: 11rem;
}

.table-frame {
  overflow-x: auto;
  border: 1px solid var(--colour-edge);
  border-radius: var(--radius-md);
  background: var(--colour-card);
  container-type: inline-size;
}

.table-frame table {
  width: 100%;
  border-collapse: collapse;
}

.table-frame :is(th, td) {
  padding: 10px var(--space-md);
  text-align: left;
}

.table-frame th {
  color: var(--colour-text-muted);
  font-size: var(--type-small);
  font-weight: 700;
}

.table-frame [data-end] {
  text-align: right;
}

.table-frame tbody tr {
  position: relative;
  border-top: 1px solid var(--colour-edge);
}

.table-frame tbody tr[data-tone] {
  background: color-mix(in srgb, var(--tone) 7%, transparent);
  box-shadow: inset 3px 0 var(--tone);
}

.table-frame tbody tr:is(:has(.row-link):hover, [aria-current]) {
  background: var(--colour-wash);
}

.table-frame tbody tr[aria-current] {
  box-shadow: inset 3px 0 var(--colour-cyan);
}

/* One real link to a row, stretched over it, so that the keyboard and "open in a new tab" both work. */
.row-link {
  color: inherit;
  font-weight: 800;
  text-decoration: none;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: "";
}

.table-frame :is(.press, a:not(.row-link)) {
  position: relative;
}

.two-lines {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  max-width: 26rem;
}

.table-frame time {
  white-space: nowrap;
}

.pager {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
}

@container (width < 52rem) {
  .table-frame [data-minor] {
    display: none;
  }

  .table-frame :is(th, td) {
    padding-inline: var(--space-sm);
  }
}

@container (width < 30rem) {
  .table-frame thead {
    display: none;
  }

  .table-frame tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) fit-content(45%);
    gap: var(--space-xs) var(--space-sm);
    padding: var(--space-sm) var(--space-md);
  }

  .table-frame tbody tr:first-child {
    border-top: 0;
  }

  .table-frame td {
    padding: 0;
  }

  .table-frame td:last-child:nth-child(odd of :not([data-minor])) {
    grid-column: 1 / -1;
  }

  .table-frame td[data-end] {
    text-align: left;
  }
}

@container (16rem <= width < 30rem) {
  .table-frame td:nth-child(even of :not([data-minor])) {
    text-align: right;
  }

  .table-frame td:nth-child(even of :not([data-minor])) .two-lines {
    justify-items: end;
  }
}

/* A phone with large text has room for one column. */
@container (width < 16rem) {
  .table-frame tbody tr {
    grid-template-columns: minmax(0, 1fr);
  }
}

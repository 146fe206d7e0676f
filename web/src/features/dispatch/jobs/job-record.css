/* Paper and ink: the system's own light colours stand in for ours. */
.job-record {
  --colour-text-soft: CanvasText;
  --colour-text-muted: color-mix(in srgb, CanvasText 68%, Canvas);
  --colour-edge: color-mix(in srgb, CanvasText 20%, Canvas);
  --colour-cyan: CanvasText;
  --colour-warning: CanvasText;

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  max-width: 52rem;
  padding: var(--gutter);
  border-radius: var(--radius-xs);
  background: Canvas;
  color: CanvasText;
  color-scheme: light;
  overflow-wrap: anywhere;
}

.job-record .facts {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 11.5rem), 1fr));
}

.job-record h2 {
  font-size: var(--type-title);
}

.job-record h3 {
  margin-top: var(--space-xs);
  padding-bottom: var(--space-xxs);
  border-bottom: 2px solid;
  break-after: avoid;
}

.job-record :is(.photo, li, .facts > div) {
  break-inside: avoid;
}

.job-record-timeline li {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-md);
  padding-block: var(--space-xxs);
  border-bottom: 1px solid var(--colour-edge);
}

.job-record-timeline time {
  flex: 0 1 12rem;
  color: var(--colour-text-muted);
  font-variant-numeric: tabular-nums;
}

.job-record-timeline span {
  flex: 1 1 14rem;
  min-width: 0;
}

@page {
  margin: 16mm 14mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 9pt sans-serif;
  }
}

@media print {
  html:has(.job-record) {
    color-scheme: light;
    font-size: 80%;
  }

  /* Only the record prints, and what holds it stops scrolling so that it can run over pages. */
  :root:has(.job-record),
  :root :has(.job-record) {
    display: block;
    height: auto;
    min-height: 0;
    padding: 0;
    overflow: visible;
    background: none;
    container-type: normal;
  }

  :root :has(.job-record) > :not(.job-record, :has(.job-record)) {
    display: none;
  }

  .job-record {
    max-width: none;
    padding: 0;
  }
}

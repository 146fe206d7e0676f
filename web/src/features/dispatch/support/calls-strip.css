.calls-strip {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--space-xs);
  max-height: 56dvh;
  container-type: inline-size;
}

.calls-strip:has(.call-card) {
  padding: var(--space-sm);
  border-bottom: 1px solid var(--colour-edge);
  background: var(--colour-ground);
}

.calls-count {
  font-size: var(--type-small);
  font-weight: 700;
}

.calls-list {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xs);
  max-height: 36dvh;
  overflow-y: auto;
}

.calls-list:empty {
  display: none;
}

.calls-live {
  flex: none;
}

.call-lines {
  display: grid;
  gap: 2px;
}

.call-card {
  display: flex;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding: var(--space-xs) var(--space-sm) var(--space-xs) var(--space-md);
  border: 1px solid color-mix(in srgb, var(--tone) 55%, transparent);
  border-radius: var(--radius-md);
  background: color-mix(in srgb, var(--tone) 8%, var(--colour-ground-raised));
}

.call-card-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--tap-control);
  height: var(--tap-control);
  border-radius: 50%;
  background: var(--tone);
  color: var(--colour-text-on-bright);
}

.call-card-icon[data-ringing="true"] {
  animation: call-ripple 1.2s ease-out infinite;
}

@keyframes call-ripple {
  from {
    box-shadow: 0 0 0 0 var(--tone);
  }

  to {
    box-shadow: 0 0 0 14px transparent;
  }
}

.call-card-text {
  display: flex;
  flex: 1 1 14rem;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px var(--space-md);
  min-width: 0;
}

.call-card-text > :first-child,
.call-card[data-live="true"] .call-card-text > * {
  flex-basis: 100%;
}

.call-card-caller {
  font-weight: 700;
}

.call-card-text > *,
.call-card-caller > * {
  min-width: 0;
}

.call-card-caller > :first-child {
  color: var(--colour-text);
}

.call-card[data-live="true"] .call-card-caller > a {
  font-size: var(--type-heading);
}

.call-card .job-map {
  flex: 0 1 21rem;
  height: 13rem;
  min-height: 0;
  border-radius: var(--radius-sm);
}

.call-actions .pill {
  white-space: normal;
}

@container (width < 48rem) {
  .call-card {
    flex-wrap: wrap;
  }

  /* It would push the other calls out of sight. The caller's name opens it in the drawer. */
  .call-card .job-map {
    display: none;
  }
}

@container (width < 30rem) {
  .call-card-icon {
    display: none;
  }

  .call-card {
    gap: var(--space-xs);
    padding-inline: var(--space-sm) var(--space-xs);
  }

  .call-card[data-live="true"] :is(.call-actions, .press) {
    flex-grow: 1;
  }

  /* These stay up for long, so on a phone they keep to who and when. The drawer has the rest. */
  .call-card[data-live="false"] :is(.number-plate, .call-card-job) {
    display: none;
  }

  .call-card[data-live="false"] .call-card-text {
    flex-basis: 8rem;
    font-size: var(--type-small);
  }
}

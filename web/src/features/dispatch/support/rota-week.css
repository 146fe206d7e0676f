.rota-week {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md) var(--space-xl);
}

.rota-week > .stack {
  flex: 1 1 15rem;
}

.rota-now {
  display: grid;
}

.rota-now strong {
  font-size: var(--type-title);
  font-weight: 800;
  line-height: 1.2;
}

.rota-days {
  --day-name-width: 2.5rem;

  display: grid;
  flex: 100 1 24rem;
  gap: var(--space-xxs);
}

.rota-day {
  display: grid;
  grid-template-columns: var(--day-name-width) minmax(0, 1fr);
  align-items: center;
}

.rota-track {
  position: relative;
}

.rota-track ul {
  display: flex;
}

.rota-track li {
  position: relative;
  height: 1.5rem;
  border-radius: var(--space-xxs);
  background: var(--tone-wash);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 30%, transparent);
  color: var(--tone);
  font-size: var(--type-small);
  line-height: 1.5rem;
  text-align: center;
  white-space: nowrap;
  container-type: inline-size;
}

/* In a short span the colour says whose it is. */
@container (width < 6.5rem) {
  .rota-number {
    font-size: 0;
  }
}

.rota-needle {
  position: absolute;
  inset-block: -3px;
  width: 2px;
  border-radius: var(--radius-pill);
  background: var(--colour-text);
}

.rota-scale {
  display: flex;
  justify-content: space-between;
  margin-left: var(--day-name-width);
}

/* With no width, each hour in between is centred on its own place. */
.rota-scale span {
  display: flex;
  justify-content: center;
  width: 0;
  white-space: nowrap;
}

.rota-scale span:first-child {
  justify-content: flex-start;
}

.rota-scale span:last-child {
  justify-content: flex-end;
}

@container (width < 30rem) {
  .rota-scale span:nth-child(even) {
    display: none;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 7rem), 1fr));
  gap: var(--space-sm);
}

.photo-grid[data-large="true"] {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.photo,
.photo figcaption {
  display: grid;
  align-content: start;
}

.photo strong {
  margin-top: var(--space-xxs);
  color: var(--colour-text-soft);
}

.photo-tile {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-xxs);
  aspect-ratio: 4 / 3;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--colour-edge);
  border-radius: var(--radius-xs);
  background: var(--colour-wash);
}

button.photo-tile {
  cursor: pointer;
}

.photo-tile img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo-large {
  display: block;
  width: 100%;
  max-height: 76dvh;
  object-fit: contain;
}

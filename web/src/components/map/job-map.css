.job-map {
  position: relative;
  isolation: isolate;
  height: 100%;
  min-height: 260px;
  overflow: hidden;
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-lg);
  background: var(--colour-map-sea);
}

.job-map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  font: inherit;
}

.job-map-waiting {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-xs);
}

.job-map-recentre {
  position: absolute;
  right: var(--space-xs);
  bottom: var(--tap-control);
  z-index: 1000;
  border-radius: var(--radius-sm);
  background: var(--colour-panel);
}

.job-map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-sm);
}

.job-map .leaflet-container .leaflet-bar a {
  width: var(--tap-control);
  height: var(--tap-control);
  border-color: var(--colour-edge);
  border-radius: 0;
  background: var(--colour-panel);
  color: var(--colour-text);
  line-height: var(--tap-control);
}

.job-map .leaflet-container :is(.leaflet-control-attribution, .map-scale) {
  background: var(--colour-ground);
  color: var(--colour-text-soft);
  font-size: 11px;
}

.job-map .leaflet-container .leaflet-control-attribution {
  padding-inline: var(--space-md);
  text-align: right;
}

.job-map .leaflet-container .map-scale {
  margin: var(--space-sm);
  border: solid var(--colour-text-muted);
  border-width: 0 1px 2px;
  text-align: center;
  white-space: nowrap;
}

.map-grid .leaflet-tile {
  --line: color-mix(in srgb, var(--colour-map-road) 35%, transparent) 1px, transparent 0;

  background-image: linear-gradient(var(--line)), linear-gradient(to right, var(--line));
  background-size: 25% 25%;
}

.map-land {
  fill: var(--colour-panel);
  fill-opacity: 1;
  stroke: var(--colour-map-road);
  stroke-width: 1.5;
}

.map-town {
  border-radius: 50%;
  background: var(--colour-map-main-road);
}

:is(.map-town, .map-signpost) span {
  position: absolute;
  color: var(--colour-text-muted);
  font-size: 13px;
}

.map-town span {
  top: -7px;
  left: 10px;
  white-space: nowrap;
}

.map-signpost span {
  bottom: 40px;
  left: var(--space-md);
  width: 80px;
  line-height: 1.25;
}

/* Presses land on the marker itself, since its drawing may be replaced in the middle of one. */
.map-marker > svg {
  pointer-events: none;
  fill: currentColor;
  stroke: var(--colour-ground);
  stroke-width: 2;
}

.map-marker-label {
  position: absolute;
  top: 100%;
  left: 50%;
  translate: -50%;
  padding: 0 var(--space-xs);
  border: 1px solid var(--colour-edge-strong);
  border-radius: var(--radius-pill);
  background: var(--colour-ground);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}

.map-marker-label[data-above="true"] {
  top: auto;
  bottom: 100%;
}

.map-marker-group circle {
  stroke-width: 4;
}

.map-group-pins {
  fill: var(--colour-ground);
  stroke: var(--colour-good);
}

.map-group-trucks {
  fill: none;
  stroke: var(--colour-cyan);
}

.map-marker-group text {
  stroke: none;
  font-size: 13px;
  font-weight: 800;
  dominant-baseline: central;
  text-anchor: middle;
}

.map-marker-eye {
  fill: var(--colour-ground);
  stroke: none;
}

/* Under the markers, and over the land and streets, whichever loads last. */
.job-map .map-areas {
  z-index: 550;
}

.map-area {
  color: var(--colour-good);
  fill: currentColor;
  fill-opacity: 0.1;
  stroke: currentColor;
  stroke-width: 2;
  stroke-dasharray: 6 6;
}

.map-marker-rough > svg {
  fill: var(--colour-ground);
  stroke: currentColor;
  stroke-dasharray: 4 3;
}

.map-marker-pickup {
  color: var(--colour-good);
}

.map-marker-destination,
.map-area-destination {
  color: var(--colour-violet-soft);
}

.map-marker-proposed {
  color: var(--colour-warning);
}

.map-marker-truck {
  color: var(--colour-cyan);
}

.map-marker-stale {
  color: var(--colour-text-muted);
}

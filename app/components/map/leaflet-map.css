.map-frame {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's high z-indexes inside the map, under dialogs and sheets. */
  isolation: isolate;
}

.map-frame > div {
  height: 100%;
  background: var(--map-ground);
}

.map-frame .map-grid .leaflet-tile {
  background-image: linear-gradient(var(--map-line) 1px, transparent 1px), linear-gradient(90deg, var(--map-line) 1px, transparent 1px);
  background-size: 64px 64px;
  filter: opacity(0.18);
}

.map-frame .leaflet-control-scale-line {
  border-color: var(--map-line);
  background: var(--map-surface);
  color: var(--map-ink);
  text-shadow: none;
}

.map-frame .leaflet-control.leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--map-line);
  border-radius: 8px;
}

.map-frame .leaflet-control.leaflet-bar a {
  width: 48px;
  height: 48px;
  border-color: var(--map-line);
  background: var(--map-surface);
  color: var(--map-ink);
  line-height: 48px;
}

.map-frame .leaflet-control.leaflet-bar a:active,
.map-frame .leaflet-control.leaflet-bar a.leaflet-disabled {
  background: var(--map-ground);
}

/* The custom properties are the theme's tokens, set by PreviewMap.js. */
.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--mapLand);
}

.preview-map .maplibregl-map {
  height: 100%;
  font: 14px var(--fontFamily);
}

.preview-map .maplibregl-marker {
  pointer-events: none;
  white-space: nowrap;
}

.map-pin {
  --tone: var(--pickupSolid);
  position: absolute;
  display: grid;
  justify-items: center;
  translate: -50% calc(7px - 100%);

  &[data-tone='dropoff'] {
    --tone: var(--dropoffSolid);
  }
  &[data-tone='muted'] {
    --tone: var(--neutralSolid);
  }
}

.map-pin-label {
  padding: 0 11px;
  border-radius: 12px;
  background: var(--tone);
  box-shadow: 0 2px 8px var(--shadow);
  color: var(--onSolid);
  line-height: 30px;
}

.map-pin-stem {
  width: 2px;
  height: 9px;
  background: var(--tone);
}

.map-pin-ring {
  padding: 3.5px;
  border: 3px solid var(--tone);
  border-radius: 50%;
  background: var(--onSolid);
}

.map-pulse {
  position: absolute;
  width: 300px;
  height: 300px;
  border: 1px solid color-mix(in srgb, var(--pickup) 40%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, var(--pickup) 13%, transparent);
  translate: -50% -50%;

  &:nth-child(2) {
    scale: 0.67;
    animation-delay: -1.2s;
  }
  &:nth-child(3) {
    scale: 0.33;
    animation-delay: -2.4s;
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: map-pulse 3.6s linear infinite;
  }
}

@keyframes map-pulse {
  0% {
    scale: 0;
  }
  70% {
    opacity: 1;
  }
  100% {
    scale: 1.15;
    opacity: 0;
  }
}

.map-worker {
  --tone: var(--pickupSolid);
  --halo: var(--pickup);
  position: absolute;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow:
    0 2px 8px var(--shadow),
    0 0 0 8px color-mix(in srgb, var(--halo) 20%, transparent);
  color: var(--text);
  translate: -50% -50%;

  &[data-kind='mover'] {
    width: 36px;
    height: 36px;
  }

  &[data-stale='true'] {
    --tone: var(--neutralSolid);
    --halo: var(--neutralSolid);
    color: var(--textSecondary);
  }
}

.map-worker-van {
  &[data-mirrored='true'] {
    scale: -1 1;
  }
  [data-stale='true'] & {
    filter: grayscale(1);
    opacity: 0.7;
  }
}

.map-worker-heading {
  position: absolute;
  inset: -10px;
  background: var(--pickup);
  clip-path: polygon(50% 0, calc(50% + 7px) 9px, calc(50% - 7px) 9px);
}

.map-worker-count {
  position: absolute;
  right: -5px;
  bottom: -5px;
  width: 22px;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--tone);
  color: var(--onSolid);
  font-size: 12px;
  line-height: 22px;
  text-align: center;
}

.map-worker-label {
  position: absolute;
  bottom: calc(100% + 12px);
  left: 50%;
  padding: 0 9px;
  border-radius: 10px;
  background: var(--text);
  color: var(--surface);
  font-size: 13px;
  line-height: 26px;
  translate: -50%;

  [data-stale='true'] & {
    background: var(--neutralSolid);
    color: var(--onSolid);
  }
}

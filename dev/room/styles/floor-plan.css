.floor-plan {
  flex: 1.4 1 480px;

  header {
    display: grid;
    grid-template-columns: auto 1fr auto;
    gap: 10px;
  }

  svg {
    flex: 1;
    user-select: none;
  }

  .area rect {
    fill: var(--inset);
    stroke: var(--border);
    stroke-width: 0.2;
  }

  .area text {
    fill: var(--muted-text);
    font-size: 2.4px;
  }

  .crowd {
    fill: var(--muted-text);
  }

  .radio-link {
    stroke: var(--accent);
    stroke-width: 0.3;
  }
}

.marker {
  fill: var(--accent);

  [role='button'] {
    outline: none;
    cursor: grab;
    touch-action: none;
  }

  :focus-visible circle {
    stroke: var(--text);
    stroke-width: 0.4;
  }

  text {
    fill: var(--on-accent);
    font:
      2.2px NotoSans-Bold,
      sans-serif;
    text-anchor: middle;
    dominant-baseline: central;
  }

  .range {
    opacity: 0;
    pointer-events: none;
  }

  &:hover .range,
  &:has(:focus-visible) .range {
    opacity: 0.18;
  }
}

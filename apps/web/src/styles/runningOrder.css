.running-order {
  container-type: inline-size;

  li,
  .order-end {
    position: relative;
    border-radius: var(--corner-field);
  }
  li[data-dnd-dragging] {
    background: var(--card);
    box-shadow: var(--shadow);
  }
}

.order-end {
  min-height: 96px;
}

/* Where a song from the library will land. */
.setlist-editor:has(.library-song[data-dnd-dragging]) .drop-here::before {
  content: '';
  position: absolute;
  inset: -2px 0 auto;
  height: 3px;
  border-radius: var(--corner-pill);
  background: var(--accent);
}

.order-row {
  display: flex;
  align-items: center;
  border-radius: var(--corner-field);

  &:hover {
    background: var(--quiet-fill);
  }

  @media (hover: hover) {
    &:not(:hover, :focus-within) .order-extra {
      opacity: 0;
    }
  }
}

li:has(> .order-break) {
  padding-top: var(--gap-small);
}

.order-break {
  outline: 1px dashed var(--outline);
  outline-offset: -1px;
  color: var(--second-text);
}

.order-handle {
  --icon: 16px;
  border-radius: var(--corner-tile);
  color: var(--third-text);
  cursor: grab;
  touch-action: none;
}

.order-main {
  display: flex;
  flex: 1;
  gap: var(--gap-medium);
  align-items: center;
  min-width: 0;
  height: 52px;
  border-radius: var(--corner-tile);
  outline-offset: -2px;
}

.order-number {
  flex: none;
  min-width: 2ch;
  color: var(--third-text);
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.order-note {
  margin-right: var(--gap-tight);
  font-weight: 550;
}

.order-times {
  display: flex;
  flex: none;
  align-items: baseline;
  padding-right: var(--gap-tight);
  font-variant-numeric: tabular-nums;
}

.order-length {
  min-width: 68px;
  color: var(--second-text);
  text-align: right;
}

.order-actions {
  --icon: 16px;
  display: flex;
  flex: none;
  justify-content: end;
  width: calc(2 * var(--control));
  margin-right: var(--gap-tight);
}

.set-heading {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--gap-medium);
  align-items: baseline;
  margin-bottom: var(--gap-tight);
  padding-block: var(--gap-medium) var(--gap-small);
  border-bottom: var(--hairline);

  h2 {
    font-size: var(--size-lead);
  }
  .running-order > & {
    padding-top: var(--gap-tight);
  }
  [data-dnd-dragging] > & {
    visibility: hidden;
  }
}

.set-fit,
.gauge {
  display: flex;
  gap: var(--gap-medium);
  align-items: center;
  width: 100%;
}

.set-fit {
  min-height: var(--control);
}

.gauge {
  font-size: var(--size-label);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.gauge-track {
  display: flex;
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: var(--corner-pill);
  background: var(--strong-fill);

  span {
    background: var(--accent);
    transition: width var(--quick);
  }
  span + span {
    background: var(--red-text);
  }
}

@container (width < 560px) {
  .order-times {
    flex-direction: column-reverse;
    align-items: end;
    line-height: 1.3;
  }
  .order-length {
    min-width: 0;
  }
}

@container (width < 440px) {
  .order-number,
  .order-extra {
    display: none;
  }
  .order-actions {
    width: auto;
    margin: 0;
  }
  .order-main {
    gap: var(--gap-small);
  }
}

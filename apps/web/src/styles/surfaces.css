.card {
  border: var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small) var(--gap-medium);
  align-items: center;
  padding: var(--gap-medium) var(--gap-large);

  > .words {
    flex-basis: 100px;
  }
  > .cluster {
    margin-left: auto;
  }
}

.card > .row + .row,
[data-index]:not([data-index='0']) > .row {
  border-top: var(--hairline);
}

.tile {
  --side: 34px;
  --icon: calc(var(--side) * 0.47);
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: var(--side);
  height: var(--side);
  border-radius: calc(var(--side) * 0.24);
  background: var(--wash, var(--quiet-fill));
  color: var(--second-text);
  font-size: calc(var(--side) * 0.36);
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
  white-space: nowrap;

  &.date {
    font-size: calc(var(--side) * 0.42);
  }
  &.medium {
    --side: 52px;
  }
  &.hero {
    --side: clamp(64px, 9vw, 92px);
  }
  &.disc {
    --side: 56px;
    border-radius: 50%;
  }
  small {
    font-size: max(9px, 0.42em);
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.tag {
  flex: none;
  padding: 1px 6px;
  border-radius: var(--corner-tag);
  background: var(--wash, var(--strong-fill));
  color: var(--second-text);
  font-size: var(--size-small);
  font-weight: 550;
}

.banner {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small) 10px;
  align-items: center;
  min-height: var(--size-touch);
  padding: var(--gap-small) var(--gap-medium);
  border-radius: var(--corner-field);
  background: var(--wash);

  p {
    flex: 1 1 180px;
    color: var(--text);
  }
}

.state-card {
  display: flex;
  flex-direction: column;
  gap: var(--gap-small);
  align-items: center;
  padding: clamp(var(--gap-wide), 7vh, 64px) var(--gap-page);
  text-align: center;

  > .tile {
    margin-bottom: var(--gap-small);
  }
  > p {
    max-width: 46ch;
    color: var(--second-text);
    white-space: pre-line;
    text-wrap: balance;
  }
  > .cluster {
    justify-content: center;
    margin-top: var(--gap-medium);
  }
}

.loading {
  display: flex;
  gap: var(--gap-small);
  align-items: center;
  justify-content: center;
  min-height: var(--control);
  color: var(--second-text);

  main > & {
    margin-top: 20vh;
  }
}

.notes {
  max-height: 260px;
  padding: var(--gap-medium) var(--gap-large);
  overflow-y: auto;
  border-radius: var(--corner-card);
  color: var(--second-text);
  white-space: pre-wrap;
}

.song-layout {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--gap-large);
  align-items: start;

  @media (width >= 1100px) {
    grid-template: auto 1fr / minmax(0, 1fr) 320px;
    column-gap: var(--gap-section);

    .song-content {
      grid-area: 1 / 1 / span 2;
    }
  }
}

.song-extras:empty {
  display: none;
}

@media (width >= 600px) {
  .song-content .chart {
    font-size: var(--size-section);
  }
}

.song-setlists {
  max-height: 330px;
  padding: 6px;
  overflow-y: auto;

  > p {
    padding: 6px 10px;
  }
}

.card-tools {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small);
  align-items: center;
  padding: var(--gap-medium) var(--gap-large);
  border-bottom: var(--hairline);

  > .cluster {
    display: contents;
  }
  > :last-child {
    margin-left: auto;
  }
}

.player {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--gap-small);
  padding: var(--gap-medium);
}

.transport {
  display: flex;
  gap: var(--gap-small);
  align-items: center;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;

  input {
    flex: 1;
    min-width: 0;
    height: var(--control);
    accent-color: var(--accent);
  }
}

.pdf-paper {
  position: relative;
  margin: var(--gap-large);
  aspect-ratio: 210 / 297;
}

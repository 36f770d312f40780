.table-tools {
  position: sticky;
  top: var(--top-bar);
  z-index: 3;
  display: flex;
  gap: var(--gap-medium);
  align-items: center;
  height: var(--top-bar);
  margin-top: calc(-1 * var(--gap-medium));
  background: var(--canvas);
  white-space: nowrap;

  .search-field {
    flex: 0 1 360px;
    min-width: 0;
    background: var(--card);
    box-shadow: inset 0 0 0 1px var(--line);
  }
}

.selection-bar {
  flex: none;
  margin-left: auto;
  white-space: normal;

  > strong {
    margin-right: auto;
    padding-right: var(--gap-small);
  }

  @media (width < 760px) {
    position: fixed;
    inset: 0 0 auto;
    flex-wrap: nowrap;
    gap: var(--gap-tight);
    height: var(--top-bar);
    padding-inline: var(--gap-small);
    border-bottom: var(--hairline);
    background: var(--panel);

    > .button {
      --icon: 0;
      gap: 0;
      padding-inline: var(--gap-medium);
    }
    .table-tools:has(&) {
      z-index: 7;
    }
  }
}

.song-table {
  container-type: inline-size;
}

.song-row {
  position: relative;
  display: flex;
  align-items: center;
  height: 52px;
  padding-right: var(--gap-medium);
  border-radius: var(--corner-field);
  color: var(--second-text);

  &:not(.song-headings):hover {
    background: var(--quiet-fill);
  }
  &:not(.song-headings):has(:checked) {
    background: var(--card);
    box-shadow: inset 0 0 0 1px var(--line);
  }
}

.song-headings {
  --icon: 13px;
  position: sticky;
  top: calc(2 * var(--top-bar));
  z-index: 2;
  height: var(--control);
  margin-bottom: var(--gap-tight);
  border-bottom: var(--hairline);
  border-radius: 0;
  background: var(--canvas);

  button {
    display: inline-flex;
    gap: var(--gap-tight);
    align-items: center;
    height: calc(var(--control) - 2px);
    outline-offset: -2px;
    color: var(--third-text);
    font-size: var(--size-small);
    font-weight: 600;
    white-space: nowrap;
  }
  button:hover,
  [aria-sort] button {
    color: var(--text);
  }
}

.column-tick {
  z-index: 1;
  align-self: stretch;

  label {
    display: grid;
    place-items: center;
    width: var(--size-touch);
    height: 100%;
    cursor: pointer;
  }
  input {
    width: 16px;
    height: 16px;
    cursor: inherit;
  }
}

.column-key {
  width: 48px;
}

.column-title {
  display: flex;
  flex: 3;
  gap: 6px;
  align-items: center;
  min-width: 0;
  padding-right: var(--gap-medium);
  color: var(--text);

  .words {
    flex: 0 1 auto;
    margin-right: var(--gap-hair);
  }
}

.column-artist {
  flex: 2;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.column-tempo,
.column-duration {
  width: 88px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.artist-below {
  display: none;
}

@container (width < 680px) {
  .column-tempo {
    display: none;
  }
}

@container (width < 520px) {
  .column-artist,
  .file-tag {
    display: none;
  }
  .artist-below {
    display: block;
  }
  .column-duration {
    width: auto;
  }
}

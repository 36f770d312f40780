.setlist-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 340px), 1fr));
  gap: var(--gap-large);
}

.setlist-card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--gap-medium);
  padding: var(--gap-large);
  transition: border-color var(--quick);

  &:hover {
    border-color: var(--outline);
  }
}

.setlist-card-top {
  display: flex;
  gap: var(--gap-medium);
  align-items: center;

  .covering {
    font-size: var(--size-lead);
    font-weight: 650;
  }
  > .icon-button {
    align-self: start;
    margin: calc(-1 * var(--gap-tight)) calc(-1 * var(--gap-small));
  }
}

.setlist-card-songs {
  display: -webkit-box;
  overflow: hidden;
  color: var(--second-text);
  font-size: var(--size-label);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.setlist-card-totals {
  margin-top: auto;
  padding-top: var(--gap-medium);
  border-top: var(--hairline);
  font-size: var(--size-label);
  font-weight: 550;
}

.share-text {
  max-height: 55dvh;
  padding: var(--gap-large);
  overflow-y: auto;
  border-radius: var(--corner-field);
  background: var(--quiet-fill);
  font: inherit;
  white-space: pre-wrap;
}

.setlist-editor {
  display: flex;
  align-items: start;

  > .page {
    gap: var(--gap-large);
  }
}

.setlist-facts {
  --icon: 15px;
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--gap-large);
  align-items: center;
  width: 100%;

  button {
    display: flex;
    gap: 5px;
    align-items: center;
    min-height: 28px;
    font-size: var(--size-label);
    text-decoration: underline dotted var(--outline);
    text-underline-offset: 4px;

    @media (pointer: coarse) {
      min-height: var(--control);
    }
  }
  button:hover {
    text-decoration: underline;
  }
}

.setlist-tools {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small);
  justify-content: space-between;
}

.order-tools {
  gap: 0;
  margin-inline: calc(-1 * var(--gap-small));

  .button {
    gap: 5px;
    padding-inline: var(--gap-small);
  }
}

.library-panel {
  position: sticky;
  top: var(--top-bar);
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(320px, 22vw, 400px);
  height: calc(100dvh - var(--top-bar));
  padding: var(--gap-section) var(--gap-large) 0;
  border-left: var(--hairline);
  background: var(--panel);

  .search-field {
    margin-block: var(--gap-medium) var(--gap-small);
  }
}

.library-songs {
  flex: 1;
  margin-inline: calc(-1 * var(--gap-small));
  overflow-y: auto;
  overscroll-behavior: contain;

  .dialog > & {
    height: 58dvh;
  }
  .state-card {
    border: 0;
    background: none;
  }
}

.library-song[data-dnd-dragging] {
  background: var(--card);
  box-shadow: var(--shadow);
}

.break-place {
  display: flex;
  align-items: center;
  padding: var(--gap-tight) var(--gap-tight) var(--gap-tight) var(--gap-medium);
  border-radius: var(--corner-field);
  background: var(--quiet-fill);

  strong {
    flex: 1;
    font-weight: 550;
  }
}

.item-chart {
  max-height: 220px;
  overflow-y: auto;
  background: var(--panel);

  .chart {
    padding: var(--gap-medium) var(--gap-large);
    font-size: var(--size-body);
  }
}

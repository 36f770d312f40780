.drop-zone {
  margin: var(--gap-large) var(--gap-large) var(--gap-tight);
  padding-block: var(--gap-wide);
  border: 1px dashed var(--outline);
  border-radius: var(--corner-field);
  transition: background var(--quick);

  [data-file-over] & {
    border-color: var(--accent);
    background: var(--green-wash);
  }
}

.import-kinds {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  padding-bottom: var(--gap-tight);
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--gap-medium);

  @media (width < 600px) {
    grid-template-columns: 1fr 1fr;
  }

  button {
    padding: var(--gap-medium) var(--gap-large);
    color: var(--second-text);
  }
  button:hover {
    border-color: var(--outline);
  }
  button[aria-pressed='true'] {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }
  strong {
    display: block;
    font-size: var(--size-hero);
    line-height: 1.2;
  }
}

.import-columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, 22%), 1fr));
  gap: var(--gap-medium);

  .small {
    height: 1lh;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.import-heading {
  padding-block: var(--gap-section) var(--gap-small);

  [data-index='0'] > & {
    padding-top: 0;
  }
}

.import-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-tight) var(--gap-medium);
  align-items: center;
  min-height: 52px;
  padding-block: var(--gap-small);
  border-top: var(--hairline);

  .tag {
    max-width: 100%;
  }
  > :last-child {
    flex: 1 1 200px;
  }
}

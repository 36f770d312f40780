.shell {
  display: flex;
  min-height: 100dvh;
}

.shell-body {
  flex: 1;
  min-width: 0;

  main {
    outline: none;
  }

  @media (width < 600px) {
    padding-bottom: var(--top-bar);
  }
}

.button.skip-link {
  position: fixed;
  top: var(--gap-small);
  left: var(--gap-small);
  z-index: 9;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 5;
  display: flex;
  gap: var(--gap-large);
  align-items: center;
  height: var(--top-bar);
  padding-inline: var(--page-margin);
  border-bottom: var(--hairline);
  background: var(--panel);
}

.breadcrumbs {
  flex: 1;
  min-width: 0;
  color: var(--third-text);

  ol {
    display: flex;
  }
  li {
    overflow: clip;
    overflow-clip-margin: var(--gap-tight);
    min-width: 0;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  li:not(:nth-child(2)) {
    flex: none;
  }
  li + li::before {
    content: '/' / '';
    margin-inline: var(--gap-small);
    color: var(--outline);
  }
  a:hover {
    color: var(--text);
  }
  [aria-current] {
    color: var(--text);
    font-weight: 550;
  }
}

.quick-search {
  position: relative;
  width: min(400px, 50%);

  &:not(:focus-within) .quick-results,
  &:focus-within kbd {
    display: none;
  }

  /* On a phone it rests as an icon, and takes the whole bar once tapped. */
  @media (width < 600px) {
    width: var(--size-touch);

    kbd {
      display: none;
    }
    &:not(:focus-within) .search-field {
      gap: 0;
    }
    &:not(:focus-within) input {
      opacity: 0;
    }
    &:focus-within {
      position: absolute;
      inset-inline: var(--page-margin);
      width: auto;
    }
  }
}

.quick-results {
  position: absolute;
  inset: calc(100% + var(--gap-small)) 0 auto;
  padding: 6px;
  border: var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
  box-shadow: var(--shadow);

  [role='option'] {
    display: flex;
    gap: var(--gap-medium);
    align-items: center;
    padding: 6px var(--gap-small);
    border-radius: var(--corner-field);
    cursor: pointer;
  }
  [aria-selected='true'] {
    background: var(--quiet-fill);
  }
  p {
    padding: var(--gap-medium);
    color: var(--second-text);
  }
}

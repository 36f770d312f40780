.page {
  display: flex;
  flex-direction: column;
  gap: var(--gap-section);
  width: 100%;
  min-width: 0;
  max-width: 1440px;
  margin-inline: auto;
  padding: var(--gap-section) var(--page-margin) var(--gap-wide);

  &.narrow {
    max-width: 1180px;
  }
  &.form-width {
    max-width: 880px;
  }
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-large);
  align-items: center;

  h1 {
    font-size: var(--size-page);

    @media (width < 600px) {
      font-size: var(--size-hero);
    }
  }
}

.page-identity {
  display: flex;
  flex: 1 1 auto;
  gap: clamp(var(--gap-medium), 2vw, var(--gap-page));
  align-items: center;

  &:has(.tile) {
    flex-basis: 400px;
  }
}

.page-details {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--gap-medium);
  align-items: center;
  min-height: 1lh;
  margin-top: var(--gap-tight);
  color: var(--second-text);

  strong {
    color: var(--text);
    font-weight: 600;
  }
  > :empty {
    display: none;
  }
}

.stack,
.group {
  display: flex;
  flex-direction: column;
  gap: var(--gap-large);
  min-width: 0;
}

.group {
  gap: var(--gap-small);
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small);
  align-items: center;
}

.padded {
  padding: var(--gap-large);
}

.virtual-rows {
  position: relative;

  > div {
    position: absolute;
    inset-inline: 0;
  }
}

/* A link that takes clicks for the whole of its row or card. */
.covering {
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: var(--corner-field);
  }
  &:focus-visible::after {
    outline: 2px solid var(--green-text);
    outline-offset: -2px;
  }
}

.words {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  line-height: 1.35;

  &.one-line > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.strong {
  font-weight: 550;
}

.small {
  color: var(--third-text);
  font-size: var(--size-small);
}

.kicker {
  color: var(--third-text);
  font-size: var(--size-small);
  font-weight: 650;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

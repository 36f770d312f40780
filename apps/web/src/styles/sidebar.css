.sidebar {
  position: sticky;
  top: 0;
  z-index: 6;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--gap-page);
  width: 236px;
  height: 100dvh;
  padding: var(--gap-medium);
  overflow-y: auto;
  border-right: var(--hairline);
  background: var(--panel);

  .brand {
    padding: var(--gap-hair) var(--gap-small) var(--gap-tight);
  }
  .kicker {
    padding: 0 var(--gap-medium) var(--gap-tight);
  }
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: var(--size-section);
  font-weight: 700;
  letter-spacing: -0.02em;

  img {
    width: 1.6em;
    height: 1.6em;
  }
}

.side-group {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--gap-hair);
}

.side-link,
.side-sync {
  position: relative;
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: max(38px, var(--control));
  padding-inline: var(--gap-medium);
  border-radius: var(--corner-field);
  color: var(--second-text);
}

.side-link {
  transition: background var(--quick);

  &:hover {
    background: var(--quiet-fill);
    color: var(--text);
  }
  .side-gigs &.active {
    color: var(--green-text);
  }
  :not(.side-gigs) > &.active {
    background: var(--green-wash);
    color: var(--green-text);

    &::before {
      content: '';
      position: absolute;
      left: 0;
      width: 3px;
      height: 18px;
      border-radius: var(--corner-pill);
      background: var(--accent);
    }
  }
}

.side-label {
  flex: 1;
  overflow: hidden;
  font-weight: 550;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.side-figure {
  font-size: var(--size-small);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.side-foot {
  margin-top: auto;
  padding-top: var(--gap-small);
  border-top: var(--hairline);

  > * {
    padding: 6px var(--gap-small);
    font-size: var(--size-label);
  }
  .lucide {
    margin-inline: 6px;
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: var(--strong-fill);
  color: var(--text);
  font-weight: 650;
  text-transform: uppercase;
}

/* A rail of icons. Their names stay for screen readers. */
@media (width < 900px) {
  .sidebar {
    width: 64px;
    padding-inline: 10px;

    .kicker,
    .side-gigs,
    .side-figure {
      display: none;
    }
    .brand,
    .side-link,
    .side-sync {
      justify-content: center;
      padding-inline: 0;
    }
    .brand span,
    .side-label,
    .words {
      position: absolute;
      width: 1px;
      height: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }
  }
}

/* A phone has no width to spare, so the rail lies along the bottom. */
@media (width < 600px) {
  .sidebar {
    position: fixed;
    inset: auto 0 0;
    flex-direction: row;
    gap: var(--gap-tight);
    width: auto;
    height: var(--top-bar);
    padding-block: 5px;
    border-top: var(--hairline);
    border-right: 0;

    .brand,
    .side-link::before,
    .side-sync:has(.green) {
      display: none;
    }
    .side-link {
      flex: 1;
    }
    .side-sync {
      --icon: 15px;
      position: absolute;
      top: -6px;
      right: 0;
      z-index: 1;
      pointer-events: none;
    }
  }
  .side-group,
  .side-foot {
    display: contents;
  }
}

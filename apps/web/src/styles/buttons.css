.button,
.icon-button,
.chip {
  display: inline-flex;
  flex: none;
  gap: var(--gap-small);
  align-items: center;
  justify-content: center;
  max-width: 100%;
  min-height: var(--control);
  border-radius: var(--corner-pill);
  font-weight: 600;
  transition:
    background var(--quick),
    opacity var(--quick);

  &:active {
    opacity: var(--opacity-pressed);
  }
  &:disabled,
  &[aria-disabled='true'] {
    opacity: var(--opacity-disabled);
    pointer-events: none;
  }
  &.solid:hover {
    background: color-mix(in srgb, var(--fill, var(--solid)), black 14%);
    color: var(--on-solid);
  }
}

.button {
  --icon: 16px;
  padding-inline: var(--gap-large);
  color: var(--ink, var(--green-text));

  &:hover {
    background: color-mix(in srgb, currentcolor 10%, transparent);
  }
  &.outlined {
    box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--outline) 65%, transparent);
  }
  &.plain {
    padding-inline: var(--gap-medium);
  }
  &.destructive {
    --ink: var(--red-text);
    --fill: var(--solid-red);
  }
  &.large {
    min-height: var(--size-touch);
  }
}

.icon-button {
  position: relative;
  width: var(--control);
  color: var(--second-text);

  &:hover {
    background: var(--strong-fill);
    color: var(--text);
  }
  &[aria-pressed='true'] {
    background: var(--green-wash);
    color: var(--green-text);
  }
}

.chip {
  --icon: 15px;
  gap: 6px;
  padding: var(--gap-tight) var(--gap-medium);
  background: var(--quiet-fill);
  font-size: var(--size-label);

  &:hover {
    background: var(--strong-fill);
  }
}

.stepper {
  display: flex;
  border-radius: var(--corner-pill);
  background: var(--quiet-fill);

  /* Wide enough for any label, so that − and + stay under the pointer. */
  > .chip {
    min-width: 164px;
    padding-inline: var(--gap-tight);
  }
}

.link {
  color: var(--green-text);
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.list-choice {
  display: flex;
  gap: var(--gap-medium);
  align-items: center;
  width: 100%;
  min-height: 52px;
  padding: 6px var(--gap-small);
  border-radius: var(--corner-field);
  outline-offset: -2px;

  &:hover {
    background: var(--quiet-fill);
  }
  &:active {
    background: var(--strong-fill);
  }
}

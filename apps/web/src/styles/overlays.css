:root:has(dialog[open]) {
  overflow: hidden;
}

.dialog,
.popover {
  border: var(--hairline);
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  animation: appear var(--quick);
}

.dialog {
  width: 500px;
  max-width: calc(100vw - var(--gap-section));
  max-height: 88dvh;
  /* Hung from the top, so that nothing moves under the pointer when the content grows. */
  margin-top: 8dvh;
  padding: min(var(--gap-section), var(--page-margin));
  border-radius: var(--corner-sheet);

  &[open] {
    display: grid;
    grid-template-columns: 100%;
    gap: var(--gap-large);
  }
  &:has(.stepper) {
    width: 600px;
  }
  &::backdrop {
    background: var(--backdrop);
    animation: appear var(--quick);
  }
  > h2 {
    padding-right: var(--control);
  }
}

.dialog-close {
  position: absolute;
  top: calc(min(var(--gap-section), var(--page-margin)) - 7px);
  right: var(--gap-medium);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small);
  justify-content: end;
  margin-top: var(--gap-tight);
}

.dialog-list {
  max-height: 55dvh;
  margin-inline: calc(-1 * var(--gap-small));
  overflow-y: auto;

  legend {
    margin: var(--gap-tight) var(--gap-small);
  }
  fieldset + fieldset {
    margin-top: var(--gap-small);
  }
}

.popover {
  max-height: 90dvh;
  border-radius: var(--corner-card);

  /* A browser that cannot anchor it to its button shows it in the middle of the window. */
  @supports (position-area: bottom) {
    margin: 6px 0;
    position-area: bottom span-left;
    position-try-fallbacks: flip-block, flip-inline, --centred;

    &.picker {
      position-area: bottom span-right;
    }
  }

  &.menu {
    min-width: 190px;
    padding: 6px;
  }
  &.picker {
    width: min(390px, 100vw - var(--gap-large));
    padding: var(--gap-large);
  }
}

@position-try --centred {
  position-area: none;
  margin: auto;
}

.menu-action {
  --icon: 16px;
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: var(--control);
  padding-inline: 10px;
  border-radius: var(--corner-tile);
  outline-offset: -2px;

  &:hover {
    background: var(--wash, var(--quiet-fill));
  }
}

.toasts {
  position: fixed;
  inset: auto var(--gap-large) var(--gap-section);
  z-index: 8;
  display: grid;
  gap: var(--gap-small);
  justify-items: center;
  pointer-events: none;

  @media (width < 600px) {
    bottom: calc(var(--top-bar) + var(--gap-medium));
  }
}

.toast {
  display: flex;
  gap: 10px;
  align-items: center;
  max-width: 560px;
  min-height: var(--size-touch);
  padding: var(--gap-small) var(--gap-page);
  border-radius: calc(var(--size-touch) / 2);
  background: var(--text);
  box-shadow: var(--shadow);
  color: var(--canvas);
  font-weight: 500;
  animation: appear var(--quick);

  button {
    flex: none;
    margin: calc(-1 * var(--gap-small));
    margin-left: 0;
    padding: var(--gap-medium) var(--gap-small);
    outline-color: currentcolor;
    outline-offset: -4px;
    font-weight: 700;
    text-decoration: underline;
    text-underline-offset: 3px;
    pointer-events: auto;
  }
}

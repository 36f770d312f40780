.switch {
  display: flex;
  gap: var(--gap-small);
  align-items: center;
  width: fit-content;
  min-height: var(--control);
  font-size: var(--size-label);
  font-weight: 550;
  cursor: pointer;

  input {
    flex: none;
    width: 34px;
    height: 20px;
    border-radius: var(--corner-pill);
    background: radial-gradient(circle, var(--on-solid) 7px, transparent 8px) left / 20px 20px no-repeat
      var(--outline);
    appearance: none;
    cursor: inherit;
    transition: background var(--quick);
    forced-color-adjust: none;
  }
  input:checked {
    background-color: var(--solid);
    background-position: right;
  }
}

.segmented {
  display: flex;
  width: fit-content;
  padding: 3px;
  border-radius: var(--corner-pill);
  background: var(--quiet-fill);

  > * {
    position: relative;
    display: grid;
    place-items: center;
    min-height: calc(var(--control) - 6px);
    padding-inline: 14px;
    border-radius: inherit;
    color: var(--second-text);
    font-size: var(--size-label);
    font-weight: 600;
    white-space: nowrap;
  }
  > :hover {
    color: var(--text);
  }
  > :is(.active, :has(:checked)) {
    background: var(--card);
    box-shadow: 0 0 0 1px var(--outline);
    color: var(--text);
  }
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.choice-grid {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;

  button {
    display: grid;
    place-content: center;
    min-height: var(--size-touch);
    padding: var(--gap-tight);
    border-radius: var(--corner-tile);
    background: var(--quiet-fill);
    line-height: 1.3;
    text-align: center;
  }
  button:hover {
    background: var(--strong-fill);
  }
  button[aria-pressed='true'] {
    background: var(--solid);
    color: var(--on-solid);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;

  > :is(label, h2) {
    color: var(--second-text);
    font-size: var(--size-label);
    font-weight: 550;
    line-height: inherit;
    letter-spacing: 0;
  }
}

.field-box,
.search-field {
  display: flex;
  align-items: center;

  &:has(> :is(input, select, textarea):focus-within) {
    outline: 2px solid var(--edge, var(--green-text));
    outline-offset: -1px;
  }
  > :is(input, select, textarea) {
    flex: 1;
    align-self: stretch;
    width: 100%;
    min-width: 0;
    border: 0;
    outline: none;
    background: none;
    text-overflow: ellipsis;

    /* Safari zooms the page to any smaller field. */
    @media (pointer: coarse) {
      font-size: var(--size-lead);
    }
  }
  ::placeholder {
    color: var(--third-text);
  }
}

.field-box {
  min-height: max(40px, var(--control));
  border: 1px solid var(--edge, var(--outline));
  border-radius: var(--corner-field);
  background: var(--card);

  &:has([aria-invalid='true']) {
    --edge: var(--red-text);
  }
  > select {
    margin-right: var(--gap-small);
    background: var(--card);
  }
  > :is(input, select) {
    padding-inline: var(--gap-medium);
    border-radius: var(--corner-field);
  }
  > textarea {
    padding: 10px var(--gap-medium);
    resize: vertical;
  }
}

.field-unit {
  flex: none;
  padding-right: var(--gap-medium);
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: var(--gap-medium);
}

.search-field {
  --icon: 16px;
  gap: var(--gap-small);
  min-height: var(--control);
  padding-inline: 14px;
  border-radius: var(--corner-pill);
  background: var(--quiet-fill);
  cursor: text;

  .lucide {
    color: var(--third-text);
  }
  ::-webkit-search-cancel-button {
    filter: grayscale(1);
    cursor: pointer;
  }
}

progress {
  width: 100%;
}

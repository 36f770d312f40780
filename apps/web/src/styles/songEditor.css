.song-editor {
  --pane: max(380px, 100dvh - 270px);
  gap: var(--gap-large);
  padding-top: var(--gap-tight);
}

.editor-bar {
  position: sticky;
  top: var(--top-bar);
  z-index: 3;
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small);
  align-items: center;
  margin: 0 calc(-1 * var(--gap-tight)) calc(-1 * var(--gap-medium));
  padding: var(--gap-medium) var(--gap-tight);
  background: var(--canvas);

  > .plain {
    margin-left: auto;
  }
  .banner {
    width: 100%;
  }

  @media (width < 600px) {
    h1 {
      font-size: var(--size-section);
    }
  }
}

.editor-hint {
  flex: 1;
  text-align: right;

  @media (width < 700px) {
    display: none;
  }
}

.editor-fields {
  display: grid;
  grid-template-columns: 4fr 3fr repeat(3, minmax(0, 1.2fr));
  gap: var(--gap-medium);

  @media (width < 760px) {
    grid-template-columns: repeat(3, 1fr);

    > :nth-child(-n + 2) {
      grid-column: 1 / -1;
    }
  }
}

.halves {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--gap-large);

  @media (width >= 760px) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.lyrics-field .field-box {
  flex-direction: column;
  align-items: stretch;
  height: var(--pane);

  textarea {
    padding: var(--gap-medium) var(--gap-large);
    resize: none;
    font-family: var(--monospaced);
    line-height: 1.6;

    @media (pointer: fine) and (width < 1500px) {
      font-size: var(--size-label);
    }
  }
  .banner {
    position: sticky;
    bottom: var(--gap-small);
    margin: var(--gap-small);
    background: linear-gradient(var(--wash), var(--wash)) var(--card);
  }
}

.tag-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-tight);
  padding: var(--gap-small);
  border-bottom: var(--hairline);

  .chip {
    min-height: calc(var(--control) - 8px);
    padding-inline: 7px;
    border-radius: var(--corner-tag);
    font-size: var(--size-small);
    font-weight: 500;

    @media (pointer: coarse) {
      min-height: var(--control);
    }
  }
}

.preview {
  flex: 1 1 auto;
  max-height: var(--pane);
  overflow-y: auto;
  border-radius: var(--corner-field);
}

.preview-empty {
  display: grid;
  gap: var(--gap-large);
  place-content: center;
  justify-items: center;
  max-width: 340px;
  height: 100%;
  margin: auto;
  padding: var(--gap-large);
  text-align: center;
}

.attachment {
  & + & {
    border-top: var(--hairline);
  }
  &[data-file-over] {
    background: var(--green-wash);
  }
  .banner {
    margin: 0 var(--gap-large) var(--gap-medium);
  }
}

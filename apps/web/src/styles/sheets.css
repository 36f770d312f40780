.print-page {
  max-width: calc(210mm + 2 * var(--page-margin));
}

.print-tools {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap-small) var(--gap-large);
  align-items: center;

  .button {
    margin-left: auto;

    @media (width < 500px) {
      width: 100%;
    }
  }
}

/* Paper is light in both appearances. Sizes in cqw follow its width, on screen and in print alike. */
.sheet {
  container-type: inline-size;
  color-scheme: light;
  background: var(--card);
  color: var(--text);

  @media screen {
    padding: 6%;
    border-radius: var(--gap-tight);
    box-shadow: var(--shadow);
  }

  & + & {
    break-before: page;
  }
}

.sheet-header {
  display: flex;
  gap: 4cqw;
  align-items: end;
  justify-content: space-between;
  margin-bottom: 2.5cqw;
  padding-bottom: 1.5cqw;
  border-bottom: 0.4cqw solid;
  break-after: avoid;

  h2,
  strong {
    font-size: 3.8cqw;
    line-height: 1.25;
  }
  p {
    color: var(--second-text);
    font-size: 2.2cqw;
  }
  > :last-child {
    flex: none;
    text-align: right;
  }
}

.floor-songs {
  font-size: var(--type-size);
  font-weight: 750;
  line-height: 1.12;
  letter-spacing: -0.02em;

  li {
    display: flex;
    gap: 0.4em;
    align-items: baseline;
    padding-block: 0.22em;
    break-inside: avoid;
  }
  li + li {
    border-top: var(--hairline);
  }
  small {
    display: block;
    margin-top: 0.2em;
    font-size: max(0.45em, 1.9cqw);
    font-weight: 500;
    letter-spacing: 0;
  }
}

.floor-number {
  min-width: 2.1ch;
  color: var(--second-text);
  font-size: 0.6em;
  text-align: right;
}

.floor-title {
  flex: 1;
}

.floor-break {
  margin-top: 2cqw;
  padding-top: 1.5cqw;
  border-top: 0.4cqw solid;
  font-size: 3.4cqw;
  font-weight: 650;
  text-align: center;
}

.contents {
  margin-top: 1.2em;
  font-size: var(--type-size);

  h3 {
    font-size: inherit;
    break-after: avoid;
  }

  li {
    display: grid;
    grid-template-columns: 4ch 1fr auto;
    gap: var(--gap-small);
    padding-block: 0.25em;
    border-bottom: var(--hairline);
    break-inside: avoid;
  }
}

.sheet .chart {
  columns: var(--columns);
  column-gap: 2cqw;
  font-size: var(--type-size);
  line-height: 1.2;

  .chart-tab {
    column-span: all;
  }
}

.printed-pdf canvas {
  display: block;
  max-width: 100%;
  max-height: 220mm;
  margin-inline: auto;
}

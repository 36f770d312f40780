.chart {
  font-size: var(--size-lead);
  line-height: 1.3;

  .card > & {
    padding: var(--gap-page) min(var(--gap-section), var(--page-margin));
  }
  b {
    color: var(--green-text);
    font-style: normal;
  }
}

.chart-caption {
  margin-bottom: 0.8em;
  color: var(--second-text);
  font-size: 0.88em;
  font-weight: 600;
}

/* A page never breaks inside a line, so a chord is never parted from its words. */
.chart-line {
  padding-bottom: 0.3em;
  break-inside: avoid;
}

/* A very long chart is laid out as it is scrolled to. */
@media screen {
  .card .chart-line:nth-child(n + 100) {
    content-visibility: auto;
    contain-intrinsic-height: auto 2.6em;
  }
}

.chart-chorus {
  padding-inline-start: 0.7em;
  border-inline-start: 0.2em solid var(--accent);
}

.chart-blank {
  height: 0.8em;
}

.chart-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  max-width: 100%;
}

.chart-segment {
  max-width: 100%;
  white-space: pre-wrap;
  break-inside: avoid;

  bdi {
    font-size: 0.88em;
  }
  &[dir='ltr'] bdi {
    padding-right: 0.5em;
  }
  &[dir='rtl'] bdi {
    padding-left: 0.5em;
  }
}

.chart-chord {
  color: var(--green-text);
  font-weight: 700;
}

.chart-cue {
  color: var(--amber-text);
  font-style: italic;
}

.chart-heading,
.chart-comment {
  color: var(--second-text);
  break-after: avoid;
}

.chart-heading p {
  font-size: 0.8em;
  font-weight: 700;
  letter-spacing: 0.04em;
}

.chart-comment p {
  font-size: 0.88em;
  font-style: italic;
}

.chart-comment .small-print {
  font-size: 0.7em;
}

.chart-tab pre,
.chart-grid p {
  font-family: var(--monospaced);
  font-size: 0.82em;
}

.chart-grid p {
  white-space: pre-wrap;
}

.chart-tab pre {
  overflow-x: auto;
}

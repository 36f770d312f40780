@page {
  margin: 14mm;
}

@media print {
  :root {
    /* Beats the appearance chosen for the screen, which is set on the element. */
    color-scheme: light !important;
  }

  body {
    --green-text: var(--text);
    --amber-text: var(--text);
    --accent: var(--text);
    background: none;
  }

  .sidebar,
  .top-bar,
  .toasts,
  .button,
  .icon-button,
  .segmented,
  .card-tools,
  .library-panel,
  .screen-only,
  .song-layout > :not(.song-content) {
    display: none;
  }

  .shell,
  .shell-body,
  .page,
  .song-layout,
  .song-content,
  .song-content .card {
    display: block;
    max-width: none;
    min-height: 0;
    padding: 0;
    border: 0;
  }

  .song-content .chart {
    padding-inline: 0;
    font-size: var(--size-lead);
  }

  /* Paper cannot slide sideways. */
  .chart-tab pre {
    white-space: pre-wrap;
  }
}

.welcome {
  display: grid;
  min-height: 100dvh;

  @media (width >= 900px) {
    grid-template-columns: 1fr 1fr;
  }

  > section {
    display: grid;
    gap: var(--gap-section);
    place-content: center;
    padding: 48px var(--page-margin);
  }
}

.welcome-form {
  grid-template-columns: minmax(0, 400px);

  .brand {
    justify-content: center;
    font-size: var(--size-hero);
  }
  .card {
    gap: var(--gap-section);
    padding: max(var(--gap-page), var(--page-margin));
    border-radius: var(--corner-sheet);
  }
  h1 {
    margin-bottom: var(--gap-tight);
  }
  > p {
    text-align: center;
  }
}

/* Dark in both appearances, like the stage. */
.welcome-pitch {
  color-scheme: dark;
  grid-template-columns: minmax(0, 480px);
  background: radial-gradient(90% 60% at 50% 0, var(--green-wash), transparent) var(--card);
  color: var(--text);

  h2 {
    font-size: clamp(28px, 3.2vw, 42px);
    line-height: 1.75;
    letter-spacing: -0.03em;
  }
  [data-chord] {
    position: relative;
  }
  [data-chord]::before {
    content: attr(data-chord) / '';
    position: absolute;
    top: -0.95em;
    color: var(--green-text);
    font-size: 0.45em;
    line-height: 1;
    letter-spacing: 0;
  }
  > p {
    margin-top: calc(-1 * var(--gap-page));
    font-size: var(--size-lead);
  }
  .row {
    padding-inline: 0;
  }
  .small {
    color: var(--second-text);
    font-size: var(--size-label);
  }
}

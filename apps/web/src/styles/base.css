:root {
  --control: 36px;
  --top-bar: 56px;
  --page-margin: var(--gap-wide);
  --quick: 150ms;
  --monospaced: ui-monospace, 'SF Mono', Menlo, Consolas, 'Liberation Mono', monospace;
  --hairline: 1px solid var(--line);
  --shadow: 0 12px 32px -8px rgb(0 0 0 / 28%), 0 2px 6px rgb(0 0 0 / 8%);

  accent-color: var(--solid);
  scroll-padding-block: calc(var(--top-bar) + 100px) var(--gap-wide);
  scrollbar-color: var(--outline) transparent;

  @media (pointer: coarse) {
    --control: var(--size-touch);
  }
  @media (width < 1000px) {
    --page-margin: var(--gap-page);
  }
  @media (width < 600px) {
    --page-margin: var(--gap-large);
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, pre, ol, ul, fieldset, legend, input) {
  margin: 0;
  padding: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, Roboto, system-ui, sans-serif;
  font-size: var(--size-body);
  line-height: 1.45;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: var(--size-hero);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: var(--size-section);
  line-height: 1.3;
  letter-spacing: -0.01em;
}

ol,
ul {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

legend {
  margin-bottom: var(--gap-small);
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

kbd {
  padding: 1px 6px;
  border: var(--hairline);
  border-radius: var(--corner-tag);
  background: var(--card);
  color: var(--third-text);
  font: inherit;
  font-size: var(--size-small);
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--green-text);
  outline-offset: 2px;
}

.lucide {
  flex: none;
  width: var(--icon, 18px);
  height: var(--icon, 18px);
}

.spinning {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --quick: 0s;
  }
  .spinning {
    animation: none;
  }
}

:root {
  color-scheme: light dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
  background: color-mix(in srgb, Canvas 90%, CanvasText);
}
body,
h1,
h2,
p,
pre {
  margin: 0;
}
#workbench {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
}
iframe {
  min-width: 0;
  max-height: calc(100dvh - 48px);
  border: 10px solid black;
  border-radius: 32px;
  background: Canvas;
}
aside {
  display: grid;
  flex: none;
  gap: 10px;
  width: 340px;
  max-height: calc(100dvh - 28px);
  overflow: auto;
}
h1 {
  font-size: 17px;
}
h2 {
  font-size: 11px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  opacity: 0.7;
}
section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 12px;
  background: Canvas;
}
label {
  display: grid;
  grid-template-columns: 1fr 150px;
  align-items: center;
}
button,
select {
  padding: 4px 8px;
  font: inherit;
}
pre {
  max-height: 180px;
  overflow: auto;
  white-space: pre-wrap;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

/* A narrow window is the phone. */
@media (width < 800px) {
  iframe {
    width: 100%;
    height: 100%;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}

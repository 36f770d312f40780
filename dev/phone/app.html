<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Downstage</title>
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: clip;
        overscroll-behavior: none;
      }
      #app {
        display: flex;
        flex-direction: column;
        font-family: system-ui, sans-serif;
        user-select: none;
      }
      /* A phone's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
      /* Nor does it draw a focus ring around a dialog's backdrop. */
      div:not([role]) {
        outline: none;
      }
      /* Gesture Handler turns the browser's scrolling off wherever it watches. A phone keeps it, except for a drag. */
      [style*='touch-action: none'] {
        touch-action: pan-y !important;
      }
      [data-testid='drag-handle'] {
        touch-action: none !important;
      }
      #waiting {
        margin: auto;
        padding: 32px;
        text-align: center;
        animation: appear 0s 2s both;
      }
      @keyframes appear {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="app">
      <p id="waiting" hidden>This phone is open in another tab. Close that one, and it will start here.</p>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>

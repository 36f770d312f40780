<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Type your songs, build and print the setlist, and find it all on your phone."
    />
    <link rel="icon" href="data:," />
    <title>Downstage</title>
    <link rel="stylesheet" href="/src/styles/index.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>Downstage needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

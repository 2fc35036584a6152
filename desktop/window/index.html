<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Moonmark</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="window.css" />
    <script type="module" src="index.js"></script>
  </head>
  <body></body>
</html>

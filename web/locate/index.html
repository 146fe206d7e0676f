<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="strict-origin" />
    <link rel="icon" href="/src/assets/icon.svg" />
    <title>Show us where you are</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/features/locate/main.jsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <!-- Without viewport-fit, a phone's browser reports no safe-area insets. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @media (prefers-reduced-motion: reduce) {
        #root * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Recovery Driver needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Alumni Match</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f9f6;
      }
      #root {
        display: flex;
      }
      /* Shown while the app's code is still on its way. */
      #root:empty::before {
        content: 'Opening Alumni Match…';
        margin: auto;
        font:
          16px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1720;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Alumni Match needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

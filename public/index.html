<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#E8E0CB" />
    <meta name="description" content="A text-to-speech aid for people who cannot speak" />
    <!-- A browser's translation would rewrite the keys and send the user's words away. -->
    <meta name="google" content="notranslate" />
    <title>Sayleaf</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A slide must not pull to refresh, nor two quick presses zoom. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #e8e0cb;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon-512.png') center / 192px no-repeat;
      }
    </style>
  </head>
  <body translate="no">
    <noscript>Sayleaf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

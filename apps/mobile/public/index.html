<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#1B2A6B" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        background: #1b2a6b url('/icons/icon.svg') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。This app needs JavaScript.</noscript>
    <div id="splash"></div>
    <div id="root"></div>
  </body>
</html>

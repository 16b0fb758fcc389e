<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- The web build puts the release's own tags here. -->
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        background: #f0f6ff;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* Screens scroll inside themselves. */
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Important, because react-native-web resets outlines. The gap tells it from a control's own ink outline. */
      :focus-visible {
        outline: 3px solid #1a1a1a !important;
        outline-offset: 3px !important;
      }
      noscript p {
        margin: 32px;
        font:
          20px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript><p>This app needs JavaScript. Ask an adult to turn it on in the browser's settings.</p></noscript>
    <div id="root"></div>
  </body>
</html>

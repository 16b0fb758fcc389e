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
      /* React Native's defaults, for components/ui/base. `:where` lets any of the app's styles override them. */
      :where(.box, .text) {
        background: none;
        border: 0 solid black;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
      }
      :where(.box) {
        align-content: flex-start;
        align-items: stretch;
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        min-height: 0;
        min-width: 0;
        position: relative;
        z-index: 0;
      }
      :where(.text) {
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        overflow-wrap: break-word;
        text-align: start;
        white-space: pre-wrap;
      }
      button {
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
      }
      .screen {
        contain: strict;
        height: 100%;
        position: absolute;
        width: 100%;
      }
      .screen[aria-hidden='true'] {
        content-visibility: hidden;
        pointer-events: none;
      }
      @supports not (content-visibility: hidden) {
        .screen[aria-hidden='true'] {
          display: none;
        }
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

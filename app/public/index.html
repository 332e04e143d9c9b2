<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f5f5;
      }
      #root {
        display: flex;
      }
      /* The spinner of components/Pending.tsx, until the app takes over. */
      #starting {
        width: 36px;
        height: 36px;
        margin: 48px auto;
        stroke: #2196f3;
        animation: spin 0.75s linear infinite;
      }
      @keyframes spin {
        to {
          transform: rotate(360deg);
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
        #starting {
          stroke: #64b5f6;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript.<style>
        #starting {
          display: none;
        }
      </style></noscript
    >
    <div id="root">
      <svg id="starting" viewBox="0 0 32 32" fill="none" stroke-width="4" aria-hidden="true">
        <circle cx="16" cy="16" r="14" opacity="0.2" />
        <circle cx="16" cy="16" r="14" stroke-dasharray="80" stroke-dashoffset="60" />
      </svg>
    </div>
  </body>
</html>

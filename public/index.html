<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F2F2F7" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="stylesheet" href="/fonts/rest.css" />
    <link rel="modulepreload" href="/maplibre/maplibre-gl.mjs" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f2f2f7;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      canvas,
      iframe,
      img,
      svg,
      video {
        display: block;
      }
      /* Inter lacks these scripts, and its weights are separate families, so the system's font must be told the weight. */
      :is(:lang(ja), :lang(ko), :lang(hi)) :is(.font-semibold, .font-bold) {
        font-weight: bold;
        font-synthesis: none;
      }
      /* Lines break between phrases or words, not inside them. */
      html:lang(ja) {
        word-break: auto-phrase;
      }
      html:lang(ko) {
        word-break: keep-all;
      }
      .maplibregl-canvas {
        position: absolute;
        top: 0;
        left: 0;
        touch-action: none;
        outline-offset: -2px;
        -webkit-touch-callout: none;
      }
    </style>
  </head>
  <body>
    <noscript>Map Explorer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Work Portal</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        word-break: keep-all;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A field's frame shows its focus. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Work Portal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

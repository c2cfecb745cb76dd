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
      /* The first download takes some seconds on a poor signal. */
      #root:empty::after {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid color-mix(in srgb, currentColor 15%, transparent);
        border-top-color: GrayText;
        border-radius: 50%;
        opacity: 0;
        animation: turn 0.8s 1s linear infinite;
      }
      @keyframes turn {
        from,
        to {
          opacity: 1;
        }
        to {
          rotate: 1turn;
        }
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

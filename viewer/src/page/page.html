<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>3D</title>
    <style>
      html,
      body,
      canvas {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
        outline: none;
        touch-action: none;
        user-select: none;
        -webkit-user-select: none;
        -webkit-touch-callout: none;
        -webkit-tap-highlight-color: transparent;
      }
    </style>
  </head>
  <body>
    <canvas tabindex="0" role="img" aria-label="3D"></canvas>
    <script></script>
  </body>
</html>

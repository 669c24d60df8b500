<!doctype html>
<html lang="en" data-backend-url="{{backendUrl}}">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Rangeline</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/dev/preview/preview.css" />
  </head>
  <body>
    <div id="root"><p id="status">Loading Rangeline…</p></div>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=true"
      onerror="
        document.getElementById('status').textContent =
          'The preview does not build. See the terminal.'
      "
    ></script>
  </body>
</html>

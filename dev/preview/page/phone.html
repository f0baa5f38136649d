<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Naranhi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="maplibre/maplibre-gl.css" />
    <link rel="stylesheet" href="phone.css" />
  </head>
  <body>
    <main id="app"></main>
    <script>
      window.importMapLibre = () => import('./maplibre/maplibre-gl.mjs');
    </script>
    <script src="app.js"></script>
  </body>
</html>

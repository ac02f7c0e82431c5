<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lowtag</title>
    <link rel="icon" href="/app/logo.svg" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/app/logo.svg" alt="Lowtag" width="96" height="96" />
      <noscript>Turn on JavaScript to use Lowtag.</noscript>
    </div>
  </body>
</html>

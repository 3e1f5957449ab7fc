<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PluckScore preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./page/page.css" />
  </head>
  <body>
    <div id="page"></div>
    <script type="module" src="./page/main.js"></script>
  </body>
</html>

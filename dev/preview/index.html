<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Genchi workbench</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./workbench/workbench.css" />
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./workbench/main.js"></script>
  </body>
</html>

<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Genchi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./phone/main.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stridehold preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body class="workbench">
    <iframe id="phone" title="Phone" src="./phone.html"></iframe>
    <aside>
      <div id="controls"></div>
      <a href="./gallery.html">State gallery</a>
    </aside>
    <script type="module" src="./workbench.js"></script>
  </body>
</html>

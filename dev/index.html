<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Snipstow</title>
    <link rel="icon" href="/box.png" />
    <link rel="stylesheet" href="./preview/app.css" />
    <link rel="stylesheet" href="./preview/frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="phone-frame">
      <main class="stage">
        <div class="phone">
          <iframe title="Snipstow"></iframe>
        </div>
        <aside id="panel" class="panel"></aside>
      </main>
    </template>
    <script type="module" src="./previewMain.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Candlewalk</title>
    <link rel="stylesheet" href="/dev-page.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="workbench-template">
      <div class="workbench">
        <iframe title="Candlewalk" allow="camera; geolocation; clipboard-write; screen-wake-lock"></iframe>
        <aside id="control-panel"></aside>
      </div>
    </template>
  </body>
</html>

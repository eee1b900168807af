<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Rallycall</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/tailwind.css" />
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>

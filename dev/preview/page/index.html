<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Naranhi preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="panel.css" />
  </head>
  <body>
    <iframe title="Naranhi" allow="geolocation"></iframe>
    <button id="toggle" popovertarget="panel">Accounts and codes</button>
    <aside id="panel" popover>
      <h1>Naranhi preview</h1>
      <p>For two people at once, open a private window beside this one.</p>
      <h2>Codes sent</h2>
      <ol id="codes" aria-live="polite"></ol>
      <h2>Sign in as</h2>
      <div id="accounts"></div>
    </aside>
    <script type="module" src="panel.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#EBE1CF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#2B251F" media="(prefers-color-scheme: dark)" />
    <title>Daybake</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fdfcf9, #161412);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#b01e2d, #ff8f8a);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Daybake needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

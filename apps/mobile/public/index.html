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
        outline: 2px solid light-dark(#1d1a17, #f3ede3);
        outline-offset: 1px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Daybake needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

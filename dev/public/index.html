<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Evenbatch preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #898c99;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* A phone draws neither a scrollbar track nor a second focus ring around a field. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      dialog {
        width: min(420px, 85vw);
        border: 0;
        border-radius: 16px;
        font: 15px system-ui;
      }
      dialog pre {
        font: inherit;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

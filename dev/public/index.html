<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #34363b;
        color-scheme: dark;
      }
      /* The transform keeps sheets and toasts, which are fixed, inside the phone-width frame. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        background: #0e0f12;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws neither scroll bars nor a second focus ring inside a field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

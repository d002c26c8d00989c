<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      input {
        text-overflow: ellipsis;
      }
      /* An inset, rounded ring is not clipped by a card. With no specificity, a control's own radius still applies. */
      :where(:focus-visible:not(input, textarea)) {
        border-radius: 16px;
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Hirebell.</noscript>
    <div id="root"></div>
  </body>
</html>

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
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: #5b3df5;
        color: #fff;
        font-family: system-ui, sans-serif;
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
    <div id="root"></div>
    <div id="splash">
      <svg role="img" aria-label="Loading Hirebell" width="180" viewBox="-4 -4 72 72" fill="#fff">
        <path
          d="M27.5 16h9a2 2 0 0 1 0 4H34v3.1A18 18 0 0 1 50 41a1.5 1.5 0 0 1-1.5 1.5h-33A1.5 1.5 0 0 1 14 41a18 18 0 0 1 16-17.9V20h-2.5a2 2 0 0 1 0-4ZM12.5 45h39a2.5 2.5 0 0 1 0 5h-39a2.5 2.5 0 0 1 0-5Z"
        />
        <path d="M20.5 37a12.5 12.5 0 0 1 7-8" fill="none" stroke="#5b3df5" stroke-width="2.5" stroke-linecap="round" />
        <circle cx="49" cy="17" r="4" fill="#fbbf24" />
        <text x="32" y="65" text-anchor="middle" font-size="10" font-weight="600">Hirebell</text>
      </svg>
      <noscript>Turn on JavaScript to use Hirebell.</noscript>
    </div>
  </body>
</html>

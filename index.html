<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Family Fridge Display</title>
    <meta name="theme-color" content="#F4EFE6" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-touch-callout: none;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A browser takes a sideways swipe, or the wipe of a cloth, for Back. Each scroller has to say so anew. */
      * {
        touch-action: pan-y pinch-zoom;
      }
      input,
      #sideways,
      #sideways * {
        touch-action: manipulation;
      }
      .icon {
        flex-shrink: 0;
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80786c transparent;
      }
      #too-old {
        margin: 2em;
        font: 1.5em sans-serif;
      }
      /* The inset property arrived in the same browser versions as the rest of what the board needs. */
      @supports (inset: 0) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="too-old">This browser is too old for the board. It needs Safari 14.5, Chrome 87 or a later browser.</p>
      <noscript>The board needs JavaScript. Turn it on in this browser’s settings.</noscript>
    </div>
    <script type="module" src="/src/app/web/main.tsx"></script>
  </body>
</html>

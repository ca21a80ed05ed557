<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Family Fridge Display</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
        -webkit-touch-callout: none;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* Controls inside a pager would otherwise hand a sideways swipe to the browser. */
      .pager * {
        touch-action: pan-y !important;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80786c transparent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/app/web/main.tsx"></script>
  </body>
</html>

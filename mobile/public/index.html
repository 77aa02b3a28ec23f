<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1e2022" media="(prefers-color-scheme: dark)" />
    <title>Event Organizer</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A pull at the top of a list must not reload the door. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #opening {
        flex: 1;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 12px;
        font:
          16px/22px system-ui,
          sans-serif;
        color: #fff;
        background: #08698a;
      }
      #opening b {
        font-size: 20px;
      }
      /* For when the app's script never comes, so it works without one. */
      #opening a {
        padding: 12px;
        color: inherit;
        visibility: hidden;
        animation: offer 0s 20s forwards;
      }
      @keyframes offer {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Event Organizer needs JavaScript.</noscript>
    <div id="root">
      <div id="opening" role="status">
        <svg
          viewBox="-36 -36 72 72"
          width="96"
          fill="none"
          stroke="#fff"
          stroke-linecap="round"
          stroke-linejoin="round"
          aria-hidden="true"
        >
          <path
            stroke-width="5"
            d="M-29-13v-7a9 9 0 0 1 9-9h7m26 0h7a9 9 0 0 1 9 9v7m0 26v7a9 9 0 0 1-9 9h-7m-26 0h-7a9 9 0 0 1-9-9v-7"
          />
          <path stroke-width="7.5" d="M-14 1l10 10 19-22" />
        </svg>
        <b>Event Organizer</b>
        Opening
        <a href="">Still waiting? Try again</a>
      </div>
    </div>
  </body>
</html>

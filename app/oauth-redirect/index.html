<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <title>Cloud Key Value Editor</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      main {
        max-width: 24rem;
        margin: 25vh auto 0;
        padding: 0 1rem;
        text-align: center;
      }
      h1 {
        font-size: 1.25rem;
      }
      a {
        display: block;
        padding: 0.85rem;
        border-radius: 10px;
        background: #0b5fd0;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Finish signing in</h1>
      <p>Cloud Key Value Editor takes it from here.</p>
      <!-- The scheme is the app's APP_SCHEME. -->
      <a href="cloudkv://oauth">Open the app</a>
    </main>
    <script>
      const received = new URLSearchParams(location.search);
      const answer = [...received].filter(([name]) => ['code', 'state', 'error'].includes(name));
      const link = document.querySelector('a');
      link.href += `?${new URLSearchParams(answer)}`;
      history.replaceState(null, '', location.pathname);
      // Some browsers open an app only after a tap, so the link stays on the page.
      if (received.has('state')) location.replace(link.href);
    </script>
  </body>
</html>

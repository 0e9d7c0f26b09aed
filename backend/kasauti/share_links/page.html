<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Open $name on Kasauti" />
    <meta property="og:description" content="Live tests and a study community for JEE, NEET and UPSC." />
    <title>Open $name on Kasauti</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f0f2f8;
        --card-background: #ffffff;
        --outline: #e2e6f0;
        --foreground: #111827;
        --foreground-secondary: #4b5563;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f1117;
          --card-background: #161a24;
          --outline: #262b3d;
          --foreground: #e8ecf4;
          --foreground-secondary: #a6aebd;
        }
      }
      body {
        display: grid;
        place-items: center;
        box-sizing: border-box;
        min-height: 100dvh;
        margin: 0;
        padding: 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: var(--foreground-secondary);
        background: var(--background);
      }
      main {
        max-width: 340px;
        padding: 32px 20px 20px;
        text-align: center;
        border: 1px solid var(--outline);
        border-radius: 16px;
        background: var(--card-background);
      }
      h1 {
        margin: 12px 0 0;
        font-size: 22px;
        line-height: 1.3;
        color: var(--foreground);
      }
      p {
        margin: 6px 0;
      }
      a {
        display: block;
        margin: 24px 0 20px;
        padding: 14px;
        font-size: 16px;
        font-weight: 700;
        text-decoration: none;
        color: #ffffff;
        border-radius: 14px;
        background: #3b6fe8;
      }
      footer {
        font-size: 13px;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 40 40" aria-hidden="true">
        <rect width="40" height="40" rx="11" fill="#3b6fe8" />
        <path d="M13 10v20M20 21l8 9" stroke="#ffffff" stroke-width="4.5" stroke-linecap="round" />
        <path d="M19 19l9-9" stroke="#f8b53c" stroke-width="4.5" stroke-linecap="round" />
      </svg>
      <h1>Open $name on Kasauti</h1>
      <p lang="hi">कसौटी पर $name_hi देखें</p>
      <a href="$app_link">Open the app · <span lang="hi">ऐप खोलें</span></a>
      <footer>
        <p>No app yet? Install Kasauti from your phone's app store, then open this link again.</p>
        <p lang="hi">ऐप नहीं है? अपने फ़ोन के ऐप स्टोर से कसौटी इंस्टॉल करें, फिर यह लिंक दोबारा खोलें।</p>
      </footer>
    </main>
  </body>
</html>

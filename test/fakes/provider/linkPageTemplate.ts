import Handlebars from 'handlebars';

export interface LinkPageView {
  institutionName: string;
  brandColor: string;
  linkToken: string;
  /** Set when the page has ended and must return to the app. */
  exitUrl?: string;
  isExpired?: boolean;
  isLoginIncorrect?: boolean;
  username?: string;
}

export const renderLinkPage = Handlebars.compile<LinkPageView>(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Sign in to {{institutionName}}</title>
  <style>
    :root { color-scheme: light dark; --brand: {{brandColor}}; }
    * { box-sizing: border-box; }
    body {
      margin: 0; font: 1rem/1.45 system-ui, sans-serif;
      color: light-dark(#1b1f24, #eef0f3); background: light-dark(#fff, #15181c);
    }
    header { padding: 20px 24px; color: #fff; background: var(--brand); font-size: 1.2rem; font-weight: 700; }
    main { max-width: 440px; margin: 0 auto; padding: 24px; }
    h1 { margin: 0 0 6px; font-size: 1.4rem; line-height: 1.25; }
    p { margin: 0 0 20px; color: light-dark(#505862, #aab2bc); }
    label { display: block; margin-bottom: 6px; font-weight: 600; }
    input, button, a { width: 100%; min-height: 48px; border-radius: 6px; font: inherit; color: inherit; }
    input { margin-bottom: 16px; padding: 0 12px; border: 1px solid #7b848f; background: none; }
    button { margin-top: 8px; border: 1px solid #fff6; color: #fff; background: var(--brand); font-weight: 600; }
    a { display: grid; place-items: center; margin-top: 8px; }
    button:active, a:active { opacity: 0.75; }
    :focus-visible { outline: 2px solid light-dark(var(--brand), #fff); outline-offset: 2px; }
    [role='alert'] {
      padding: 12px; border-radius: 6px;
      color: light-dark(#96160f, #ffb4ab); background: light-dark(#fdeceb, #3d1714);
    }
  </style>
</head>
<body>
  <header>{{institutionName}}</header>
  <main>
    {{#if exitUrl}}
      <h1 id="exit" data-url="{{exitUrl}}">Returning to Tributary…</h1>
      <script>
        const { url } = document.getElementById('exit').dataset;
        if (parent === window) {
          location.replace(url);
        } else {
          parent.postMessage({ type: 'navigate', url }, '*');
        }
      </script>
    {{else if isExpired}}
      <h1>This page has expired</h1>
      <p>Go back to Tributary and start again.</p>
      <a href="/link/{{linkToken}}/exit">Back to Tributary</a>
    {{else}}
      <h1>Connect your accounts</h1>
      <p>Tributary will see your account names and balances. It never sees your password.</p>
      {{#if isLoginIncorrect}}
        <p id="error" role="alert">Incorrect username or password. Try again.</p>
      {{/if}}
      <form method="post" action="/link/{{linkToken}}">
        <label for="username">Username</label>
        <input id="username" name="username" value="{{username}}" required
          autocomplete="username" autocapitalize="none" spellcheck="false">
        <label for="password">Password</label>
        <input id="password" name="password" type="password" required autocomplete="current-password"
          {{#if isLoginIncorrect}}aria-invalid="true" aria-describedby="error"{{/if}}>
        <button>Sign in</button>
      </form>
      <a href="/link/{{linkToken}}/exit">Cancel</a>
    {{/if}}
  </main>
</body>
</html>`);

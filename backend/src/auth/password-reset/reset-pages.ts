const STYLES = `
  :root { color-scheme: light dark; --page: #fff; --field: #f6f6fa; --text: #17171c;
    --secondary: #4a4a55; --accent: #514bd3; --error: #b93636; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e0e12; --field: #1e1e26; --text: #f4f4f7; --secondary: #b8b7c2;
      --accent: #655fe0; --error: #f58585; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 40px 20px 60px; background: linear-gradient(160deg, #4741c4, #1e1a66);
    color: #fff; font: 600 32px Georgia, serif; text-align: center; }
  header svg { margin-right: 8px; vertical-align: -4px; }
  main { max-width: 440px; margin: -28px auto 0; padding: 28px 20px; border-radius: 28px 28px 0 0;
    background: var(--page); }
  h1 { margin: 0; font: 600 26px/1.25 Georgia, serif; }
  p { margin: 8px 0 20px; color: var(--secondary); }
  label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 700; }
  input, .button { display: block; width: 100%; padding: 14px 16px; font: inherit; }
  input { border: 1px solid #8a8996; border-radius: 16px; background: var(--field); color: inherit; }
  .button { border: 0; border-radius: 999px; background: var(--accent); color: #fff;
    font-weight: 700; text-align: center; text-decoration: none; }
  .error { color: var(--error); }`;

const OPEN_APP_LINK = '<a class="button" href="kasoti://">Open Kasoti</a>';

export function renderFormPage(token: string, { hasError }: { hasError: boolean }): string {
  return renderPage(
    'Choose a new password',
    `<p>You will be signed out on all your devices.</p>
    <form method="post" action="reset-password">
      <input type="hidden" name="token" value="${encodeURIComponent(token)}">
      <label for="password">New password</label>
      <input id="password" name="password" type="password" autocomplete="new-password"
        minlength="8" maxlength="200" required aria-describedby="hint" aria-invalid="${hasError}">
      <p id="hint" class="${hasError ? 'error' : ''}">Use 8 to 200 characters.</p>
      <button class="button">Save password</button>
    </form>`,
  );
}

export function renderExpiredPage(): string {
  return renderPage(
    'This link no longer works',
    `<p>A link works once, for one hour. Tap “Forgot password?” in the app to get a new one.</p>
    ${OPEN_APP_LINK}`,
  );
}

export function renderSuccessPage(): string {
  return renderPage(
    'Password changed',
    `<p>Sign in to the app with your new password.</p>${OPEN_APP_LINK}`,
  );
}

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Kasoti</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header><svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true"><path
      d="M4 17l8 8L28 7" fill="none" stroke="#ffc24b" stroke-width="5" stroke-linecap="round"
      stroke-linejoin="round"/></svg>Kasoti</header>
    <main><h1>${title}</h1>${contentHtml}</main>
  </body>
</html>`;
}

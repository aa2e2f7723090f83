import { TEST_ACCOUNTS, type TestAccount } from '../accounts/testAccounts';

function renderAccountLink(account: TestAccount, authorizationParams: URLSearchParams): string {
  // URLSearchParams percent-encodes quotes and angle brackets, so the link needs no escaping.
  const params = new URLSearchParams([...authorizationParams, ['account', account.subject]]);
  return `
    <a class="card account" href="/authorize?${params}">
      <img src="/static/${account.subject}.svg" alt="" width="52" height="52" />
      <span><strong>${account.name}</strong><small>${account.description}</small></span>
    </a>`;
}

/** Returns the account chooser. Each link repeats the authorization request with an account. */
export function renderSignInPage(authorizationParams: URLSearchParams): string {
  const links = TEST_ACCOUNTS.map((account) => renderAccountLink(account, authorizationParams));
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Sign in to Snaptill</title>
      <link rel="stylesheet" href="/static/base.css" />
      <link rel="stylesheet" href="/static/signIn.css" />
      <header>
        <img src="/assets/logo.svg" alt="" width="56" height="56" />
        <h1>Choose an account</h1>
        <p>to continue to Snaptill</p>
      </header>
      <main>
        ${links.join('')}
        <p>These test accounts exist only on this computer and need no password.</p>
      </main>
    </html>`;
}

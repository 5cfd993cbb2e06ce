import type { Account } from '../store/account';
import { OPTIONAL_SCOPES } from './grants';

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);

const checkbox = (name: string, label: string) =>
  `<label><input type="checkbox" name="${name}" checked> ${escapeHtml(label)}</label>`;

const declinable = (asked: string[]) =>
  [...OPTIONAL_SCOPES].map(([scope, label]) =>
    asked.includes(scope) ? checkbox(scope, label) : '',
  );

export const consentPage = (id: string, accounts: Account[], scopes: string[]) => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Authorize access</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  main { max-width: 24rem; margin: 3rem auto; padding: 0 1rem }
  label { display: block; padding: .5rem 0 }
  fieldset { margin: 1rem 0 }
  button { font: inherit; padding: .6rem 1.4rem }
</style>
<main>
  <h1>Authorize access</h1>
  <p>This is the stand-in, not Cloudflare. An app asks to read your Workers KV data.</p>
  <form method="post" action="consent">
    <input type="hidden" name="id" value="${id}">
    <fieldset>
      <legend>Accounts</legend>
      ${accounts.map((account) => checkbox(account.id, account.name)).join('')}
    </fieldset>
    ${declinable(scopes).join('')}
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</main>
</html>`;

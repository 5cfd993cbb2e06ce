import type { CallName } from '../route';
import type { World } from '../store/world';
import { decode } from '../wire/bytes';
import { formatForm, parseForm, type Form } from '../wire/form';
import { jsonReply, textReply, type Reply, type Request } from '../wire/messages';
import { consentPage } from './consent-page';
import { CLIENT_ID, OPTIONAL_SCOPES, SCOPES, type Grants } from './grants';

/** The authorisation-code flow with PKCE, for one public client. Its replies have no envelope. */
export function createOAuthServer({ accounts, newId }: World, grants: Grants) {
  const awaitingConsent = new Map<string, Form>();

  function authorize(query: Form) {
    if (query.get('client_id') !== CLIENT_ID) return error(401, 'invalid_client');
    if (!/^https?:\/\/[!-~]+$/.test(field(query, 'redirect_uri')))
      return error(400, 'invalid_request');
    if (query.get('response_type') !== 'code')
      return sendBack(query, refusal('unsupported_response_type'));
    if (query.get('code_challenge_method') !== 'S256' || !query.get('code_challenge')) {
      return sendBack(query, refusal('invalid_request'));
    }
    const scopes = scopesOf(query);
    if (!scopes.every((scope) => SCOPES.includes(scope)))
      return sendBack(query, refusal('invalid_scope'));
    const id = newId();
    awaitingConsent.set(id, query);
    return textReply(200, 'text/html', consentPage(id, accounts, scopes));
  }

  function consent(form: Form) {
    const query = awaitingConsent.get(field(form, 'id'));
    awaitingConsent.delete(field(form, 'id'));
    if (!query) return error(400, 'invalid_request');
    if (form.get('decision') !== 'allow') return sendBack(query, refusal('access_denied'));
    const code = grants.authorize({
      scopes: scopesOf(query).filter((scope) => !OPTIONAL_SCOPES.has(scope) || form.has(scope)),
      accounts: accounts.filter(({ id }) => form.has(id)),
      redirectUri: field(query, 'redirect_uri'),
      challenge: field(query, 'code_challenge'),
    });
    return sendBack(query, { code });
  }

  function token(form: Form) {
    const type = form.get('grant_type');
    if (type !== 'authorization_code' && type !== 'refresh_token')
      return error(400, 'unsupported_grant_type');
    const tokens =
      type === 'refresh_token'
        ? grants.refresh(field(form, 'refresh_token'))
        : grants.exchange(
            field(form, 'code'),
            field(form, 'redirect_uri'),
            field(form, 'code_verifier'),
          );
    return tokens ? jsonReply(200, tokens) : error(400, 'invalid_grant');
  }

  return (call: CallName, request: Request, query: Form): Reply => {
    if (call === 'oauth-authorize') return authorize(query);
    if (!request.headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
      return error(400, 'invalid_request');
    }
    const form = parseForm(decode(request.body));
    if (call === 'oauth-consent') return consent(form);
    if (form.get('client_id') !== CLIENT_ID) return error(401, 'invalid_client');
    if (call === 'oauth-token') return token(form);
    grants.revoke(field(form, 'token'));
    return textReply(200, 'text/plain', '');
  };
}

const field = (form: Form, name: string) => form.get(name) ?? '';
const scopesOf = (query: Form) => field(query, 'scope').split(' ');
const refusal = (code: string) => ({ error: code, error_description: code.replace(/_/g, ' ') });
const error = (status: number, code: string) => jsonReply(status, refusal(code));

function sendBack(query: Form, fields: Record<string, string>): Reply {
  const uri = field(query, 'redirect_uri');
  const answer = formatForm({ ...fields, state: field(query, 'state') });
  const location = `${uri}${uri.includes('?') ? '&' : '?'}${answer}`;
  return { status: 302, headers: { location }, body: new Uint8Array() };
}

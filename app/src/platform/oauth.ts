import type { AuthorisationCode } from '@cloud-kv/core';
import type { AppConfig } from '@cloud-kv/settings';
import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { newId } from './new-id';
import { oauthReturnUrl } from './oauth-return';

export type OAuthClient = NonNullable<AppConfig['oauth']>;

export type Consent =
  | ({ kind: 'granted' } & AuthorisationCode)
  | { kind: 'dismissed' }
  /** `error` is OAuth's code, or `state_mismatch` for an answer to some other request. */
  | { kind: 'refused'; error: string };

/** Shows Cloudflare's consent page in a system browser session, or in a browser's second window. */
export async function askForConsent(client: OAuthClient, scopes: string[]): Promise<Consent> {
  const { clientId, redirectUri, authorizeBaseUrl } = client;
  const request = new AuthRequest({ clientId, redirectUri, scopes, state: newId() });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${authorizeBaseUrl}/oauth2/auth`,
  });

  // `promptAsync` would wait for the https address, which on a phone only passes the answer on.
  const ended = await openAuthSessionAsync(url, oauthReturnUrl);
  if (ended.type !== 'success') return { kind: 'dismissed' };

  const answer = request.parseReturnUrl(ended.url);
  if (answer.type === 'error' && answer.error) return { kind: 'refused', error: answer.error.code };
  const code = answer.type === 'success' && answer.params.code;
  const { codeVerifier } = request;
  return code && codeVerifier
    ? { kind: 'granted', code, codeVerifier, redirectUri }
    : { kind: 'refused', error: 'no_code' };
}

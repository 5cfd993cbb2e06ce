import type { AuthorisationCode } from '@cloud-kv/core';
import type { AppConfig } from '@cloud-kv/settings';
import { AuthRequest } from 'expo-auth-session';
import { openConsentPage } from './consent-page';
import { newId } from './new-id';

const REFUSALS = new Map([
  ['access_denied', 'Access was not granted, so you are not signed in.'],
  ['state_mismatch', 'That answer did not belong to this sign-in, so it was ignored. Try again.'],
  ['invalid_scope', "This app's OAuth client is not registered for the permissions it asked for."],
]);

/** The authorise step, with PKCE. Resolves to `null` if the user gives no answer. */
export async function askForConsent(
  { clientId, redirectUri, authorizeBaseUrl }: NonNullable<AppConfig['oauth']>,
  scopes: string[],
): Promise<AuthorisationCode | null> {
  const request = new AuthRequest({ clientId, redirectUri, scopes, state: newId() });
  const authorizationEndpoint = `${authorizeBaseUrl}/oauth2/auth`;

  // `promptAsync` would wait for the https address, which on a phone only passes the answer on.
  const returned = await openConsentPage(await request.makeAuthUrlAsync({ authorizationEndpoint }));
  if (returned === null) return null;

  const answer = request.parseReturnUrl(returned);
  const { codeVerifier } = request;
  if (answer.type === 'success' && answer.params.code && codeVerifier) {
    return { code: answer.params.code, codeVerifier, redirectUri };
  }
  const error = (answer.type === 'error' && answer.error?.code) || 'no code';
  throw new Error(REFUSALS.get(error) ?? `Cloudflare did not complete the sign-in (${error}).`);
}

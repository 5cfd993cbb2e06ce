import { oauthScopes } from '@cloud-kv/core';
import { askForConsent, type OAuthClient } from '../../platform/oauth';
import { currentSession } from '../../state/session';

const REFUSALS = new Map([
  ['access_denied', 'Access was not granted, so you are not signed in.'],
  ['state_mismatch', 'That answer did not belong to this sign-in, so it was ignored. Try again.'],
  ['invalid_scope', "This app's OAuth client is not registered for the permissions it asked for."],
]);

type Request = { write: boolean; replaces: string | undefined };

/** Resolves to `false` if the user closed the consent page, and throws if the sign-in failed. */
export async function signInWithProvider(client: OAuthClient, { write, replaces }: Request) {
  // Taken now, so that a late answer can never land in a demo that was opened meanwhile.
  const session = currentSession();
  const consent = await askForConsent(client, oauthScopes(write));
  if (consent.kind === 'dismissed') return false;
  if (consent.kind === 'refused') {
    const { error } = consent;
    throw new Error(REFUSALS.get(error) ?? `Cloudflare did not complete the sign-in (${error}).`);
  }
  await session.signInWithCode({ ...consent, replaces });
  return true;
}

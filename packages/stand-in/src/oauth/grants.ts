import { sha256 } from '@noble/hashes/sha2.js';
import type { Account } from '../store/account';
import { EXTRAS, type Extra } from '../store/credential';
import type { World } from '../store/world';
import { encode, toBase64Url } from '../wire/bytes';

export const CLIENT_ID = 'cloud-kv-editor';
const WRITE_SCOPE = 'workers-kv-storage.write';
const READ_SCOPE = 'workers-kv-storage.read';
const OFFLINE_SCOPE = 'offline_access';
const EXTRA_SCOPES: Record<Extra, string> = {
  workers: 'workers-scripts.read',
  pages: 'page.read',
  analytics: 'account-analytics.read',
};
const REQUIRED_SCOPES = ['account-settings.read', READ_SCOPE, OFFLINE_SCOPE];
/** Those that the user may decline, each with its words on the consent page. */
export const OPTIONAL_SCOPES = new Map([
  [WRITE_SCOPE, 'Write access'],
  [EXTRA_SCOPES.workers, 'Workers Scripts Read'],
  [EXTRA_SCOPES.pages, 'Pages Read'],
  [EXTRA_SCOPES.analytics, 'Account Analytics Read'],
]);
export const SCOPES = [...REQUIRED_SCOPES, ...OPTIONAL_SCOPES.keys()];

const CODE_LIFE_MS = 600_000;

type Consent = { scopes: string[]; accounts: Account[] };
type Grant = Consent & { accessTokens: string[]; refreshToken?: string };
type Authorization = Consent & { redirectUri: string; challenge: string };

const challengeOf = (verifier: string) => toBase64Url(sha256(encode(verifier)));

/** Codes, grants and their tokens. A `null` from `exchange` or `refresh` is `invalid_grant`. */
export function createGrants(world: World) {
  const { clock, switches, newId, credentials } = world;
  const codes = new Map<string, Authorization & { expiresAt: number }>();
  const grants = new Set<Grant>();

  function authorize(authorization: Authorization) {
    const code = newId(48);
    codes.set(code, { ...authorization, expiresAt: clock.now() + CODE_LIFE_MS });
    return code;
  }

  function issue(grant: Grant) {
    const { scopes, accounts } = grant;
    const right = scopes.includes(WRITE_SCOPE)
      ? 'write'
      : scopes.includes(READ_SCOPE)
        ? 'read'
        : 'none';
    const accessToken = world.addToken(
      accounts.map((account) => [account, right]),
      {
        kind: 'oauth',
        expiresAt: clock.now() + switches.accessTokenSeconds * 1000,
        extras: EXTRAS.filter((extra) => scopes.includes(EXTRA_SCOPES[extra])),
      },
    );
    grant.accessTokens.push(accessToken);
    const renews =
      scopes.includes(OFFLINE_SCOPE) && (switches.rotateRefreshTokens || !grant.refreshToken);
    if (renews) grant.refreshToken = `cfort_${newId(48)}`;
    return {
      access_token: accessToken,
      expires_in: switches.accessTokenSeconds,
      refresh_token: renews ? grant.refreshToken : undefined,
      scope: scopes.join(' '),
      token_type: 'bearer',
    };
  }

  function expire({ accessTokens }: Grant) {
    for (const token of accessTokens) {
      const credential = credentials.get(token);
      if (credential) credential.status = 'expired';
    }
  }

  function end(grant: Grant) {
    expire(grant);
    grants.delete(grant);
  }

  return {
    authorize,

    exchange(code: string, redirectUri: string, verifier: string) {
      const found = codes.get(code);
      codes.delete(code);
      if (!found || found.expiresAt <= clock.now() || found.redirectUri !== redirectUri)
        return null;
      if (!/^[\w.~-]{43,128}$/.test(verifier) || challengeOf(verifier) !== found.challenge)
        return null;
      const grant = { scopes: found.scopes, accounts: found.accounts, accessTokens: [] };
      grants.add(grant);
      return issue(grant);
    },

    refresh(refreshToken: string) {
      const grant = [...grants].find((it) => it.refreshToken === refreshToken);
      return grant ? issue(grant) : null;
    },

    revoke(token: string) {
      for (const grant of grants) {
        if (grant.refreshToken === token || grant.accessTokens.includes(token)) end(grant);
      }
    },

    /** What a test does in the user's place. */
    controls: {
      clientId: CLIENT_ID,
      /** Skips the consent page, and gives what the client needs for the exchange. */
      approve({ write = true, accounts = world.accounts, extras = [] as Extra[] } = {}) {
        const codeVerifier = newId(64);
        const redirectUri = 'https://app.stand-in.invalid/callback';
        const scopes = [
          ...REQUIRED_SCOPES,
          ...(write ? [WRITE_SCOPE] : []),
          ...extras.map((extra) => EXTRA_SCOPES[extra]),
        ];
        const challenge = challengeOf(codeVerifier);
        const code = authorize({ scopes, accounts, redirectUri, challenge });
        return { code, codeVerifier, redirectUri };
      },
      /** Ends every access token early. Refresh tokens live on. */
      expireAccessTokens: () => grants.forEach(expire),
      /** The user withdraws access in the dashboard. */
      withdraw: () => grants.forEach(end),
      liveGrants: () => grants.size,
    },
  };
}

export type Grants = ReturnType<typeof createGrants>;

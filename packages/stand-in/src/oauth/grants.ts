import { sha256 } from '@noble/hashes/sha2.js';
import type { Account } from '../store/account';
import type { World } from '../store/world';
import { encode, toBase64Url } from '../wire/bytes';

export const CLIENT_ID = 'cloud-kv-editor';
export const WRITE_SCOPE = 'workers-kv-storage.write';
const READ_SCOPE = 'workers-kv-storage.read';
const OFFLINE_SCOPE = 'offline_access';
export const SCOPES = ['account-settings.read', READ_SCOPE, WRITE_SCOPE, OFFLINE_SCOPE];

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
      { kind: 'oauth', expiresAt: clock.now() + switches.accessTokenSeconds * 1000 },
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
      approve({ write = true, accounts = world.accounts } = {}) {
        const codeVerifier = newId(64);
        const redirectUri = 'https://app.stand-in.invalid/callback';
        const scopes = SCOPES.filter((scope) => write || scope !== WRITE_SCOPE);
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

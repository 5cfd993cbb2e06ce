import { encodeUtf8 } from '../model/bytes';
import { KvError } from '../model/kv-error';
import type { Connection } from './connection';
import { EXTRAS, type Extra } from './extras';
import { formEncode } from './paths';
import { field, parseJsonBody } from './reply';

export const WRITE_SCOPE = 'workers-kv-storage.write';
const READ_SCOPES = ['account-settings.read', 'workers-kv-storage.read', 'offline_access'];

export const oauthScopes = (write: boolean, extras: readonly Extra[] = []) => [
  ...READ_SCOPES,
  ...(write ? [WRITE_SCOPE] : []),
  ...extras.map((extra) => EXTRAS[extra].scope),
];

export type AuthorisationCode = { code: string; codeVerifier: string; redirectUri: string };

/** What the token endpoint gave; `null` for what it left out. */
export type Grant = {
  accessToken: string;
  refreshToken: string | null;
  expiresAt: number | null;
  scopes: string[] | null;
};

function post(connection: Connection, endpoint: string, form: Record<string, string>) {
  if (!connection.oauth) throw new KvError('signed-out');
  return connection.exchange({
    url: `${connection.oauth.baseUrl}/oauth2/${endpoint}`,
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: encodeUtf8(formEncode({ ...form, client_id: connection.oauth.clientId })),
  });
}

/** `null` is a refusal. Anything less definite throws, and must sign nobody out. */
async function requestGrant(connection: Connection, form: Record<string, string>) {
  const reply = await post(connection, 'token', form);
  const body = parseJsonBody(reply);
  const text = (name: string) => {
    const value = field(body, name);
    return typeof value === 'string' ? value : null;
  };
  const accessToken = text('access_token');
  if (reply.status !== 200 || !accessToken) {
    // OAuth refuses with 400 or 401. Another status may be a proxy's.
    const refusal = [400, 401].includes(reply.status) && text('error');
    if (refusal || (reply.status < 500 && text('error') === 'invalid_grant')) return null;
    throw new KvError('server');
  }
  const lifetime = Number(field(body, 'expires_in'));
  return {
    accessToken,
    refreshToken: text('refresh_token'),
    expiresAt: lifetime > 0 ? connection.clock.now() + lifetime * 1000 : null,
    scopes: text('scope')?.split(' ') ?? null,
  } satisfies Grant;
}

export const exchangeCode = (connection: Connection, given: AuthorisationCode) =>
  requestGrant(connection, {
    grant_type: 'authorization_code',
    code: given.code,
    redirect_uri: given.redirectUri,
    code_verifier: given.codeVerifier,
  });

export const refreshGrant = (connection: Connection, refreshToken: string) =>
  requestGrant(connection, { grant_type: 'refresh_token', refresh_token: refreshToken });

export async function revokeGrant(
  connection: Connection,
  { accessToken, refreshToken }: Pick<Grant, 'accessToken' | 'refreshToken'>,
): Promise<void> {
  const { status } = await post(connection, 'revoke', {
    token_type_hint: refreshToken ? 'refresh_token' : 'access_token',
    token: refreshToken ?? accessToken,
  });
  if (status >= 300) throw new KvError('server');
}

import { EXTRAS, type Extra } from './extras';
import { formEncode } from './paths';

const DASHBOARD = 'https://dash.cloudflare.com';

export const MANAGE_TOKENS_URL = `${DASHBOARD}/profile/api-tokens`;
export const MANAGE_GRANTS_URL = `${DASHBOARD}/?to=/profile/access-management/authorization`;

type Permissions = { write: boolean; extras?: readonly Extra[] };

/** Cloudflare's form for a new user token, filled in with the least that the app needs, and `extras`. */
export function tokenFormUrl({ write, extras = [] }: Permissions): string {
  const permissionGroupKeys = JSON.stringify([
    { key: 'workers_kv_storage', type: write ? 'edit' : 'read' },
    { key: 'account_settings', type: 'read' },
    ...extras.map((extra) => ({ key: EXTRAS[extra].formKey, type: 'read' })),
  ]);
  const name = 'Cloud Key Value Editor';
  return `${MANAGE_TOKENS_URL}?${formEncode({ permissionGroupKeys, accountId: '*', zoneId: 'all', name })}`;
}

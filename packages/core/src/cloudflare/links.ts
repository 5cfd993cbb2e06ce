// Addresses and commands for use outside the app: its own links, Cloudflare's dashboard, wrangler.

import { isKeyName, splitKey, type Place } from '../model/key-scope';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { EXTRAS, type Extra } from './extras';
import { formEncode } from './paths';

/** Chats and Markdown read these as styles, emoji or the end of a link. */
const UNSAFE_IN_PROSE = /[!'()*~_]|[.-]$/g;

const escaped = (text: string) =>
  encodeURIComponent(text).replace(
    UNSAFE_IN_PROSE,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** What follows `scheme://` on a phone, and `#` in a browser. */
export function linkPath(place: Place): string {
  const path = `kv/${place.namespaceId}`;
  if (isKeyName(place)) return `${path}?key=${escaped(place.name)}`;
  return place.segments.length > 0 ? `${path}?branch=${escaped(place.segments.join(':'))}` : path;
}

const OWN_LINK = /^(?:[a-z][a-z\d+.-]*:\/\/|https?:\/\/[^#\s]*#)kv\/(.*)$/i;
const OWN_PATH = /^([\da-f]{32})\/?(?:\?(key|branch)=([^&#\s]*)(?:[&#]\S*)?)?$/;
const DASHBOARD_LINK =
  /^(?:https:\/\/)?dash\.cloudflare\.com\/\S*\/kv\/namespaces\/([\da-f]{32})\b/;

function unescaped(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/**
 * Where one of the app's links leads, in either form, or an address of Cloudflare's dashboard.
 * `damaged` is a link of the app's that was cut short or altered. Any other text gives `null`.
 */
export function readLink(text: string): Place | 'damaged' | null {
  const inDashboard = DASHBOARD_LINK.exec(text.trim())?.[1];
  if (inDashboard) return { namespaceId: inDashboard, segments: [] };
  const path = OWN_LINK.exec(text.trim())?.[1];
  if (path === undefined) return null;

  const [, namespaceId, kind, spelled = ''] = OWN_PATH.exec(path) ?? [];
  const name = unescaped(spelled);
  if (!namespaceId || name === null) return 'damaged';
  if (!kind) return { namespaceId, segments: [] };
  if (keyNameProblem(kind === 'key' ? name : `${name}:`)) return 'damaged';
  return kind === 'key' ? { namespaceId, name } : { namespaceId, segments: splitKey(name) };
}

/** A terminal acts on these as they are pasted, or does not show them. */
const UNSEEN = /[\0-\x1f\x7f-\x9f\u061c\u200b-\u200f\u2028-\u202e\u2066-\u2069\ufeff]/;

const asBytes = (character: string) =>
  character < '\x80'
    ? `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`
    : encodeURIComponent(character).replaceAll('%', '\\x');

/** One word of bash or zsh that stands for exactly this text. */
function quoted(text: string): string {
  if (/^[\w:/.,+@-]+$/.test(text)) return text;
  if (!UNSEEN.test(text)) return `'${text.replaceAll("'", "'\\''")}'`;
  return `$'${text.replace(new RegExp(`${UNSEEN.source}|['\\\\!]`, 'g'), asBytes)}'`;
}

/** wrangler takes these for options or a call for help, and no argument can hold a NUL. */
const NOT_AN_ARGUMENT = /^-|^help$|\0/;

/** The wrangler command that reads a key, or lists the keys with a prefix. It never writes. */
export function wranglerCommand(
  { id, account }: Namespace,
  target: { name: string } | { prefix: string },
): string {
  const run = (words: string) =>
    `CLOUDFLARE_ACCOUNT_ID=${account.id} npx wrangler kv ${words} --namespace-id=${id} --remote`;
  if ('prefix' in target) {
    return run(target.prefix ? `key list --prefix=${quoted(target.prefix)}` : 'key list');
  }
  const { name } = target;
  if (!NOT_AN_ARGUMENT.test(name)) return run(`key get ${quoted(name)}`);
  return `printf %s ${quoted(JSON.stringify([name]))} | ${run('bulk get /dev/stdin')}`;
}

const DASHBOARD = 'https://dash.cloudflare.com';

export const MANAGE_TOKENS_URL = `${DASHBOARD}/profile/api-tokens`;
export const MANAGE_GRANTS_URL = `${DASHBOARD}/?to=/profile/access-management/authorization`;

type Permissions = { write: boolean; extras?: readonly Extra[] };

/**
 * Cloudflare's form for a new user token, filled in with the least that the app needs, and
 * `extras`.
 */
export function tokenFormUrl({ write, extras = [] }: Permissions): string {
  const permissionGroupKeys = JSON.stringify([
    { key: 'workers_kv_storage', type: write ? 'edit' : 'read' },
    { key: 'account_settings', type: 'read' },
    ...extras.map((extra) => ({ key: EXTRAS[extra].formKey, type: 'read' })),
  ]);
  const name = 'Cloud Key Value Editor';
  return `${MANAGE_TOKENS_URL}?${formEncode({ permissionGroupKeys, accountId: '*', zoneId: 'all', name })}`;
}

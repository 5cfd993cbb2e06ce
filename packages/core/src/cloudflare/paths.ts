import { KvError, refuse } from '../model/kv-error';
import { keyNameProblem } from '../model/limits';
import { isCloudflareId, type Namespace } from '../model/namespace';

export const USER_VERIFY_PATH = '/user/tokens/verify';
export const GRAPHQL_PATH = '/graphql';

function checkedId(id: string): string {
  if (!isCloudflareId(id)) throw new KvError('invalid', 'An ID is 32 hexadecimal characters');
  return id;
}

export const accountVerifyPath = (accountId: string) =>
  `/accounts/${checkedId(accountId)}/tokens/verify`;

export const namespacesPath = (accountId: string) =>
  `/accounts/${checkedId(accountId)}/storage/kv/namespaces`;

export const namespacePath = ({ account, id }: Pick<Namespace, 'account' | 'id'>) =>
  `${namespacesPath(account.id)}/${checkedId(id)}`;

export const workersPath = (accountId: string) =>
  `/accounts/${checkedId(accountId)}/workers/scripts`;

export function workerSettingsPath(accountId: string, worker: string): string {
  // URL parsers would collapse such a name, and so ask for something else.
  if (/^\.{0,2}$/.test(worker)) throw new KvError('bad-reply');
  return `${workersPath(accountId)}/${encodeURIComponent(worker)}/settings`;
}

export const pagesProjectsPath = (accountId: string) =>
  `/accounts/${checkedId(accountId)}/pages/projects`;

/** Characters that a path carries as they are. */
const NEEDS_NO_ESCAPE = /^[\w.~!$&'()*+,;=:@-]+$/;

/** Where Cloudflare decodes no escapes, a path would name another key than one that needs them. */
export const fitsInPath = ({ decodesPaths }: Namespace, name: string) =>
  decodesPaths || NEEDS_NO_ESCAPE.test(name);

export const NO_PATH =
  'This older namespace cannot serve a key with such a name byte for byte, so it is left alone.';

/** URL parsers collapse `.` and `..` even when escaped, so those names never get this far. */
export function keyPath(namespace: Namespace, part: 'values' | 'metadata', name: string): string {
  refuse(keyNameProblem(name));
  refuse(fitsInPath(namespace, name) ? null : NO_PATH);
  const segment = namespace.decodesPaths ? encodeURIComponent(name) : name;
  return `${namespacePath(namespace)}/${part}/${segment}`;
}

/** Whether a call concerns what a namespace holds, and not the namespace itself. */
export const isKeyPath = (path: string) => /\/kv\/namespaces\/\w+\/./.test(path);

/** Empty parameters are left out. */
export const formEncode = (parameters: Record<string, string | number | null | undefined>) =>
  Object.entries(parameters)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');

const ACCOUNT = '/client/v4/accounts/([^/]+)';
const NAMESPACES = `${ACCOUNT}/storage/kv/namespaces`;
const NAMESPACE = `${NAMESPACES}/([^/]+)`;

const ROUTES = [
  ['verify-user', 'GET', '/client/v4/user/tokens/verify'],
  ['verify-account', 'GET', `${ACCOUNT}/tokens/verify`],
  ['list-accounts', 'GET', '/client/v4/accounts'],
  ['list-namespaces', 'GET', NAMESPACES],
  ['create-namespace', 'POST', NAMESPACES],
  ['get-namespace', 'GET', `${NAMESPACE}/?`],
  ['rename-namespace', 'PUT', `${NAMESPACE}/?`],
  // The trailing slash is what an unguarded delete of the key ".." turns into.
  ['delete-namespace', 'DELETE', `${NAMESPACE}/?`],
  ['list-keys', 'GET', `${NAMESPACE}/keys`],
  ['get-value', 'GET', `${NAMESPACE}/values/(.+)`],
  ['put-value', 'PUT', `${NAMESPACE}/values/(.+)`],
  ['delete-value', 'DELETE', `${NAMESPACE}/values/(.+)`],
  ['get-metadata', 'GET', `${NAMESPACE}/metadata/(.+)`],
  ['bulk-put', 'PUT', `${NAMESPACE}/bulk`],
  ['bulk-delete', 'POST', `${NAMESPACE}/bulk/delete`],
  ['bulk-delete', 'DELETE', `${NAMESPACE}/bulk`],
  ['bulk-get', 'POST', `${NAMESPACE}/bulk/get`],
  ['list-workers', 'GET', `${ACCOUNT}/workers/scripts`],
  ['worker-settings', 'GET', `${ACCOUNT}/workers/scripts/(?<worker>[^/]+)/settings`],
  ['list-pages-projects', 'GET', `${ACCOUNT}/pages/projects`],
  ['graphql', 'POST', '/client/v4/graphql'],
  ['oauth-authorize', 'GET', '/oauth2/auth'],
  ['oauth-consent', 'POST', '/oauth2/consent'],
  ['oauth-token', 'POST', '/oauth2/token'],
  ['oauth-revoke', 'POST', '/oauth2/revoke'],
] as const;

export type CallName = (typeof ROUTES)[number][0] | 'wrong-method' | 'unknown';

/** `key` and `worker` are still percent-encoded. */
export type Route = {
  call: CallName;
  accountId?: string;
  namespaceId?: string;
  key?: string;
  worker?: string;
};

const PATTERNS = ROUTES.map(([call, method, path]) => ({
  call,
  method,
  path: new RegExp(`^${path}$`),
}));

/** Routes on the raw path, so that an escaped slash in a key name is no separator. */
export function route(method: string, path: string): Route {
  for (const pattern of PATTERNS) {
    const match = pattern.method === method && pattern.path.exec(path);
    if (match) {
      const [, accountId, namespaceId, key] = match;
      const { call } = pattern;
      return match.groups
        ? { call, accountId, ...match.groups }
        : { call, accountId, namespaceId, key };
    }
  }
  const known = path.endsWith('/') || PATTERNS.some((pattern) => pattern.path.test(path));
  return { call: known ? 'wrong-method' : 'unknown' };
}

const WRITES: CallName[] = [
  'create-namespace',
  'rename-namespace',
  'delete-namespace',
  'put-value',
  'delete-value',
  'bulk-put',
  'bulk-delete',
];

export const isWrite = (call: CallName) => WRITES.includes(call);

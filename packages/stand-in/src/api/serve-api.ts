import { isWrite, type CallName, type Route } from '../route';
import { covers, mayUse, statusAt, type Extra, type Right } from '../store/credential';
import type { Reply } from '../wire/messages';
import { listAccounts, verifyToken } from './accounts';
import { queryAnalytics } from './analytics';
import { bulkDelete, bulkPut } from './bulk-change';
import { bulkGet } from './bulk-get';
import type { AccountCall, Call, KeyCall, NamespaceCall, UserCall } from './call';
import { ApiError, noRoute, refused } from './envelope';
import { checkName } from './limits';
import { listKeys } from './list-keys';
import {
  createNamespace,
  deleteNamespace,
  getNamespace,
  listNamespaces,
  renameNamespace,
} from './namespaces';
import { deleteValue, getMetadata, getValue, putValue } from './values';
import { getWorkerSettings, listPagesProjects, listWorkers } from './workers';

const ID = /^[0-9a-f]{32}$/;

/** The least that a call within an account needs. */
function rightFor(call: CallName): Right {
  const onNamespaces = /-namespaces?$/.test(call);
  if (isWrite(call)) return onNamespaces ? 'write' : 'edit';
  return onNamespaces ? 'metadata' : 'read';
}

/** Checks the credential, then the permission, then what the path names, then the body. */
export async function serveApi(call: Call, route: Route, isProbe: boolean): Promise<Reply> {
  const { switches, clock } = call;
  const { accountId = '', namespaceId = '', key = '', worker = '' } = route;

  function token() {
    const bearer = /^Bearer ([\w.~+/=-]+)$/.exec(call.request.headers.authorization ?? '')?.[1];
    if (bearer === undefined) throw new ApiError(400, 6003, 'Invalid request headers');
    return bearer;
  }

  function asUser(): UserCall {
    const credential = call.credentials.get(token());
    if (credential && statusAt(credential, clock.now()) === 'active') {
      const { address } = call.device;
      if (credential.addresses?.includes(address) ?? true) return { ...call, credential };
      throw new ApiError(403, 9109, `Cannot use the access token from location: ${address}`);
    }
    const asExpiredGrant = credential?.kind === 'oauth' && switches.refusalStatus === 403;
    throw asExpiredGrant ? new ApiError(403, 9109, 'Invalid access token') : refused(switches);
  }

  function inAccount(): AccountCall {
    const user = asUser();
    if (!ID.test(accountId)) throw noRoute();
    const account = call.accounts.find(({ id }) => id === accountId);
    const right = account && user.credential.rights.get(account);
    const needed = isProbe && !switches.emptyWriteNeedsPermission ? 'read' : rightFor(route.call);
    if (account && right && covers(right, needed)) return { ...user, account };
    throw refused(switches);
  }

  function beyondKv(extra: Extra): AccountCall {
    const user = asUser();
    const account = call.accounts.find(({ id }) => id === accountId);
    if (account && mayUse(user.credential, account, extra)) return { ...user, account };
    throw refused(switches);
  }

  function inNamespace(): NamespaceCall {
    const outer = inAccount();
    const namespace = outer.account.namespaces.get(namespaceId);
    if (namespace && namespace.visibleFrom <= clock.now()) return { ...outer, namespace };
    throw new ApiError(404, 10013, 'namespace not found');
  }

  async function withKeys() {
    const outer = inNamespace();
    if (!isProbe) await outer.namespace.ready();
    return outer;
  }

  async function onKey(): Promise<KeyCall> {
    const outer = await withKeys();
    const name = outer.namespace.supportsUrlEncoding ? decodeURIComponent(key) : key;
    call.noteKeys([name]);
    return { ...outer, name: checkName(name) };
  }

  switch (route.call) {
    case 'verify-user':
      return verifyToken(call, token(), null);
    case 'verify-account':
      if (!ID.test(accountId)) throw noRoute();
      return verifyToken(call, token(), accountId);
    case 'list-accounts':
      return listAccounts(asUser());
    case 'list-namespaces':
      return listNamespaces(inAccount());
    case 'create-namespace':
      return createNamespace(inAccount());
    case 'get-namespace':
      return getNamespace(inNamespace());
    case 'rename-namespace':
      return renameNamespace(inNamespace());
    case 'delete-namespace':
      return deleteNamespace(inNamespace());
    case 'list-keys':
      return listKeys(await withKeys());
    case 'get-value':
      return getValue(await onKey());
    case 'get-metadata':
      return getMetadata(await onKey());
    case 'put-value':
      return putValue(await onKey());
    case 'delete-value':
      return deleteValue(await onKey());
    case 'bulk-put':
      return bulkPut(await withKeys());
    case 'bulk-delete':
      return bulkDelete(await withKeys());
    case 'bulk-get':
      return bulkGet(await withKeys());
    case 'list-workers':
      return listWorkers(beyondKv('workers'));
    case 'worker-settings':
      return getWorkerSettings(beyondKv('workers'), decodeURIComponent(worker));
    case 'list-pages-projects':
      return listPagesProjects(beyondKv('pages'));
    case 'graphql':
      return queryAnalytics(asUser());
    case 'wrong-method':
      throw new ApiError(405, 10405, 'Method not allowed');
    default:
      throw noRoute();
  }
}

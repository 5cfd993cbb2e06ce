import type { Namespace } from '../store/namespace';
import { fieldsOf, jsonBody, type AccountCall, type NamespaceCall } from './call';
import { ApiError, emptySuccess, invalid, success } from './envelope';
import { numberedPage } from './numbered-page';

const MAX_NAMESPACES = 1000;
const MAX_TITLE_LENGTH = 512;
const JURISDICTIONS = ['eu', 'us', 'fedramp'];

export function listNamespaces({ account, query }: AccountCall) {
  const field = query.get('order') === 'title' ? 'title' : 'id';
  const sorted = [...account.namespaces.values()].sort((a, b) => (a[field] < b[field] ? -1 : 1));
  if (query.get('direction') === 'desc') sorted.reverse();
  return numberedPage(sorted.map(describe), query, [1, 1000]);
}

export function createNamespace(call: AccountCall) {
  const { account, clock, switches } = call;
  const fields = fieldsOf(jsonBody(call).json);
  const title = checkTitle(call, fields.title);
  const jurisdiction = JURISDICTIONS.find((known) => known === fields.jurisdiction);
  if (jurisdiction !== fields.jurisdiction) throw invalid('Unknown jurisdiction');
  if (account.namespaces.size >= MAX_NAMESPACES) {
    throw invalid(`An account can have at most ${MAX_NAMESPACES} namespaces`);
  }
  const namespace = account.addNamespace(title, { jurisdiction });
  namespace.visibleFrom = clock.now() + switches.newNamespaceLagMs;
  call.noteChange(namespace);
  return success(describe(namespace));
}

export const getNamespace = ({ namespace }: NamespaceCall) => success(describe(namespace));

export function renameNamespace(call: NamespaceCall) {
  const { title } = fieldsOf(jsonBody(call).json);
  if (title !== call.namespace.title) call.namespace.title = checkTitle(call, title);
  call.noteChange(call.namespace);
  return getNamespace(call);
}

export function deleteNamespace(call: NamespaceCall) {
  const { account, namespace, switches } = call;
  const scripts = [...account.workers].flatMap(([name, bindings]) =>
    Object.values(bindings).some(({ id }) => id === namespace.id) ? name : [],
  );
  if (scripts.length > 0 && switches.boundNamespaceDelete === 'refused') {
    const message = `namespace has associated scripts: ${scripts.join(', ')}`;
    throw new ApiError(400, 10052, message);
  }
  account.namespaces.delete(namespace.id);
  call.noteChange(namespace);
  return emptySuccess(switches);
}

function checkTitle({ account }: AccountCall, title: unknown) {
  if (typeof title !== 'string' || title === '') {
    throw new ApiError(400, 10019, 'request is missing a title definition');
  }
  if ([...title].length > MAX_TITLE_LENGTH) throw invalid('The title is too long');
  if (!account.findNamespace(title)) return title;
  throw new ApiError(400, 10014, 'a namespace with this account ID and title already exists');
}

const describe = ({ id, title, supportsUrlEncoding, jurisdiction, mode }: Namespace) => ({
  id,
  title,
  supports_url_encoding: supportsUrlEncoding,
  jurisdiction,
  mode,
});

import type { KeyEntry, ListPage } from '../model/key-entry';
import { SEPARATORS, type NameScope } from '../model/key-scope';
import { PROBE_SIZE } from '../model/limits';
import { createPager } from './pager';

/** Gives the calls with which to walk along one prefix. */
type Walk = (prefix: string) => ListPage;

/** Every key of a scope, in Cloudflare's order, a page at a time. No page is empty. */
export async function* listScope(
  listPage: ListPage,
  scope: NameScope,
  walk: Walk = () => listPage,
): AsyncGenerator<KeyEntry[], void> {
  if (scope.kind === 'prefix') yield* listPrefix(walk(scope.prefix), scope.prefix);
  else yield* listBranch(listPage, walk, '', scope.segments);
}

async function* listPrefix(listPage: ListPage, prefix: string): AsyncGenerator<KeyEntry[], void> {
  const pager = createPager(prefix);
  while (!pager.done) {
    const keys = await pager.next(listPage);
    if (keys.length > 0) yield keys;
  }
}

/** A branch n deep has 2^n spellings, so each level first asks which of its two are in use. */
async function* listBranch(
  listPage: ListPage,
  walk: Walk,
  stem: string,
  [segment, ...deeper]: string[],
): AsyncGenerator<KeyEntry[], void> {
  if (segment === undefined) return yield* listPrefix(walk(stem), stem);
  for (const separator of SEPARATORS) {
    const prefix = stem + segment + separator;
    if (deeper.length === 0 || (await mayHoldKeys(listPage, prefix))) {
      yield* listBranch(listPage, walk, prefix, deeper);
    }
  }
}

async function mayHoldKeys(listPage: ListPage, prefix: string): Promise<boolean> {
  const { keys, cursor } = await listPage({ prefix, limit: PROBE_SIZE });
  return keys.length > 0 || cursor !== null;
}

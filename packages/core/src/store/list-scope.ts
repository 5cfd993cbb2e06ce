// Cloudflare lists by prefix, a page at a time. This file works out which prefixes a scope needs,
// and walks along them.

import { hasLoneSurrogate, utf8Length } from '../model/bytes';
import { compareKeys, type KeyEntry, type ListPage } from '../model/key-entry';
import { SEPARATORS, type NameScope } from '../model/key-scope';
import { MAX_KEY_NAME_BYTES, PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import type { KeyIndex } from './key-index';
import { prefixStem } from './key-tree';

/** Deleted keys leave empty pages behind, so a long run of them can be honest. */
const MAX_FRUITLESS_PAGES = 500;

export type Pager = ReturnType<typeof createPager>;

/** One walk along the listing of one prefix. A failed request leaves it where it was. */
export function createPager(prefix: string, cursor: string | null = null) {
  const cursors = new Set<string>();
  let fruitlessPages = 0;

  const pager = {
    prefix,
    /** The furthest name seen. Every key of the prefix up to here has been listed. */
    last: null as string | null,
    done: false,

    async next(listPage: ListPage, limit = PAGE_SIZE): Promise<KeyEntry[]> {
      const page = await listPage({ prefix, cursor, limit });
      const last = page.keys.at(-1)?.name;
      const advanced = last !== undefined && compareKeys(last, pager.last ?? '') > 0;
      fruitlessPages = advanced ? 0 : fruitlessPages + 1;
      if (page.cursor !== null) {
        if (cursors.has(page.cursor) || fruitlessPages > MAX_FRUITLESS_PAGES) {
          fruitlessPages = 0;
          throw new Error('The key listing never ends: its pages bring no new keys');
        }
        cursors.add(page.cursor);
      }
      cursor = page.cursor;
      pager.done = cursor === null;
      if (advanced) pager.last = last;
      return page.keys;
    },
  };
  return pager;
}

/** What has been listed: the keys, and how far the walk along each prefix has come. */
export type Coverage = { index: KeyIndex; walks: Pick<Pager, 'prefix' | 'last' | 'done'>[] };

/** A prefix that may hold keys not listed yet. A probe only asks whether it holds any. */
export type Gap = { prefix: string; probe: boolean };

/** Where a scope, or one `child` branch of it, is incomplete. `null` means its count is exact. */
export function firstGap(coverage: Coverage, scope: NameScope, child?: string): Gap | null {
  const below = child === undefined ? [] : [child];
  if (scope.kind === 'branch') return gapBelow(coverage, '', [...scope.segments, ...below]);
  return gapBelow(coverage, child === undefined ? scope.prefix : prefixStem(scope.prefix), below);
}

/** A branch n deep has 2^n spellings. Those with no known key are probed before they are split. */
function gapBelow(coverage: Coverage, stem: string, [segment, ...deeper]: string[]): Gap | null {
  if (isListed(coverage, stem)) return null;
  if (segment === undefined) return { prefix: stem, probe: false };
  if (stem !== '' && isUnexplored(coverage, stem)) return { prefix: stem, probe: true };
  for (const separator of SEPARATORS) {
    const gap = gapBelow(coverage, stem + segment + separator, deeper);
    if (gap) return gap;
  }
  return null;
}

function isListed({ walks }: Coverage, prefix: string): boolean {
  if (utf8Length(prefix) > MAX_KEY_NAME_BYTES || hasLoneSurrogate(prefix)) return true;
  const isPast = (last: string) => !last.startsWith(prefix) && compareKeys(last, prefix) > 0;
  return walks.some(
    (walk) => prefix.startsWith(walk.prefix) && (walk.done || isPast(walk.last ?? '')),
  );
}

function isUnexplored({ index, walks }: Coverage, prefix: string): boolean {
  const { start, end } = index.range(prefix);
  return start === end && !walks.some((walk) => walk.prefix === prefix);
}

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

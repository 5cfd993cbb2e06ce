// Cloudflare lists by prefix, a page at a time. This file works out which prefixes a scope needs,
// and walks along them.

import { hasLoneSurrogate, utf8Length } from '../model/bytes';
import { compareKeys, type KeyEntry, type ListPage } from '../model/key-entry';
import { SEPARATORS, type NameScope } from '../model/key-scope';
import { MAX_KEY_NAME_BYTES, PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import type { KeyIndex } from './key-index';
import { prefixStem } from './key-tree';

/** Deleted keys leave empty pages behind, so only a very long run of them means a broken cursor. */
const MAX_EMPTY_PAGES = 500;

export type Pager = ReturnType<typeof createPager>;

/** One walk along the listing of one prefix. A failed request leaves it where it was. */
export function createPager(prefix: string, cursor: string | null = null) {
  const cursors = new Set<string>();
  let emptyPages = 0;

  const pager = {
    prefix,
    /** The furthest name seen. Every key of the prefix up to here has been listed. */
    last: null as string | null,
    done: false,

    async next(listPage: ListPage, limit = PAGE_SIZE): Promise<KeyEntry[]> {
      const page = await listPage({ prefix, cursor, limit });
      const last = page.keys.at(-1)?.name;
      const advanced = last !== undefined && compareKeys(last, pager.last ?? '') > 0;
      emptyPages = advanced ? 0 : emptyPages + 1;
      if (page.cursor !== null) {
        if (cursors.has(page.cursor) || emptyPages > MAX_EMPTY_PAGES) {
          emptyPages = 0;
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

/** `unexplored` is a prefix of which nobody knows yet whether it holds a key. */
type Knowledge = (prefix: string) => 'listed' | 'unexplored' | 'incomplete';

/**
 * The first prefix of a branch that is not listed yet. Each level can be followed by `:` or `/`, so
 * a branch n deep has 2^n prefixes. A probe rules out all those below an empty one at once.
 */
function gapBelow(known: Knowledge, stem: string, [segment, ...deeper]: string[]): Gap | null {
  const state = known(stem);
  if (state === 'listed') return null;
  if (segment === undefined) return { prefix: stem, probe: false };
  if (stem !== '' && state === 'unexplored') return { prefix: stem, probe: true };
  for (const separator of SEPARATORS) {
    const gap = gapBelow(known, stem + segment + separator, deeper);
    if (gap) return gap;
  }
  return null;
}

/** Where a scope, or one `child` branch of it, is incomplete. `null` means its count is exact. */
export function firstGap(coverage: Coverage, scope: NameScope, child?: string): Gap | null {
  const known: Knowledge = (prefix) => {
    if (isListed(coverage, prefix)) return 'listed';
    return isUnexplored(coverage, prefix) ? 'unexplored' : 'incomplete';
  };
  const below = child === undefined ? [] : [child];
  if (scope.kind === 'branch') return gapBelow(known, '', [...scope.segments, ...below]);
  return gapBelow(known, child === undefined ? scope.prefix : prefixStem(scope.prefix), below);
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
  const [stem, segments] = scope.kind === 'prefix' ? [scope.prefix, []] : ['', scope.segments];
  const states = new Map<string, ReturnType<Knowledge>>();
  const known: Knowledge = (prefix) => states.get(prefix) ?? 'unexplored';

  for (let gap; (gap = gapBelow(known, stem, segments));) {
    const { prefix } = gap;
    if (gap.probe) {
      const { keys, cursor } = await listPage({ prefix, limit: PROBE_SIZE });
      states.set(prefix, keys.length > 0 || cursor !== null ? 'incomplete' : 'listed');
      continue;
    }
    const [pager, nextPage] = [createPager(prefix), walk(prefix)];
    while (!pager.done) {
      const keys = await pager.next(nextPage);
      if (keys.length > 0) yield keys;
    }
    states.set(prefix, 'listed');
  }
}

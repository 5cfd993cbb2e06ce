// Listings for plans and comparisons. They are Cloudflare's own, with nothing left out: a name that
// the app has just deleted stays in, and a read of the key decides.

import { compareKeys, type ListPage } from '../model/key-entry';
import { branchId, chooserOf, inScope, isBelow, type NameScope } from '../model/key-scope';
import { PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { sleep } from '../time/clock';
import { createPager, listScope } from './list-scope';
import { entryForPlan, ownEntryForPlan, type ListedKey } from './own-writes';
import type { Writer } from './pending-writes';
import type { Kv } from './store';

/** What a listing says of exactly this name. A name sorts first among those that it begins. */
export async function lookUpEntry(kv: Kv, namespace: Namespace, name: string) {
  const pager = createPager(name);
  const listPage = kv.store.listPage(kv, namespace);
  let [first] = await pager.next(listPage, PROBE_SIZE);
  while (!first && !pager.done) [first] = await pager.next(listPage);
  return first?.name === name ? first : null;
}

/** Sleeps, and lets the job say that it is waiting for Cloudflare to show a write. */
export async function waitForLag(kv: Kv, ms: number, until: number): Promise<void> {
  if (ms <= 0) return;
  kv.onLagWait?.(until);
  await sleep(kv.clock, ms, kv.signal).finally(() => kv.onLagWait?.(null));
}

/**
 * A huge run makes more writes than are remembered, so other work waits until they have all shown.
 */
export function waitOutForgotten(kv: Kv, namespace: Namespace, except?: Writer): Promise<void> {
  const until = kv.store.pending.forgottenUntil(namespace.id, except);
  return waitForLag(kv, until - kv.clock.now(), until);
}

/**
 * A scope's keys, sorted, a page at a time, with those that the app wrote too recently to be
 * listed.
 */
export async function* listKeyPages(
  kv: Kv,
  namespace: Namespace,
  scope: NameScope,
): AsyncGenerator<ListedKey[], void> {
  await waitOutForgotten(kv, namespace);
  const listPage = kv.store.listPage(kv, namespace);
  const follow = (prefix: string): ListPage =>
    kv.store.bookmarks(namespace).follow(prefix, listPage);
  const pages = listScope(listPage, scope, follow);
  const unlisted = kv.store.pending.unlistedIn(namespace.id, kv.clock.now());
  if (unlisted.isEmpty) return yield* pages;

  const written = [...unlisted.names()]
    .flatMap((name) => (inScope(scope, name) && unlisted.get(name)) || [])
    .sort((a, b) => compareKeys(a.name, b.name));
  let next = 0;

  for await (const page of pages) {
    yield page.flatMap((listed) => {
      const keys: ListedKey[] = [];
      while (written[next] && compareKeys(written[next]!.name, listed.name) < 0) {
        keys.push(...ownEntryForPlan(written[next++]!));
      }
      const own = written[next]?.name === listed.name ? written[next++] : undefined;
      return [...keys, entryForPlan(listed, own)];
    });
  }
  const rest = written.slice(next).flatMap(ownEntryForPlan);
  if (rest.length > 0) yield rest;
}

/** All of them or an error: a listing that failed part-way is never returned. */
export async function listKeys(
  kv: Kv,
  namespace: Namespace,
  scope: NameScope,
  onProgress?: (listed: number) => void,
): Promise<ListedKey[]> {
  const entries: ListedKey[] = [];
  for await (const page of listKeyPages(kv, namespace, scope)) {
    for (const entry of page) entries.push(entry);
    onProgress?.(entries.length);
  }
  return entries;
}

/** The deepest branch that holds them all. */
function sharedParent([first = [], ...others]: string[][]): string[] {
  const isShared = (segment: string, depth: number) =>
    others.every((other) => depth < other.length - 1 && other[depth] === segment);
  const parent = first.slice(0, -1);
  const end = parent.findIndex((segment, depth) => !isShared(segment, depth));
  return end === -1 ? parent : parent.slice(0, end);
}

/**
 * Every key of some branches, once each. A branch takes at least two list calls of its own, so the
 * branch that holds them all is tried first, and given up once it has cost a page for each.
 */
export async function listBranches(
  kv: Kv,
  namespace: Namespace,
  branches: string[][],
  onProgress: (listed: number) => void,
): Promise<ListedKey[]> {
  const isChosen = chooserOf({ kind: 'keys', entries: [], branches });
  const keys: ListedKey[] = [];

  /** Returns false if it gave up. */
  async function collect(segments: string[], maxKeys = Infinity): Promise<boolean> {
    for await (const page of listKeyPages(kv, namespace, { kind: 'branch', segments })) {
      for (const key of page) if (isChosen(key.name)) keys.push(key);
      onProgress(keys.length);
      if ((maxKeys -= page.length) <= 0) return false;
    }
    return true;
  }

  const byId = new Map(branches.map((segments) => [branchId(segments), segments]));
  if (byId.size > 1 && (await collect(sharedParent(branches), byId.size * PAGE_SIZE))) return keys;
  keys.length = 0;
  for (const segments of byId.values()) if (!isBelow(byId, segments)) await collect(segments);
  return keys;
}

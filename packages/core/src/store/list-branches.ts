import { branchId, chooserOf, isBelow } from '../model/key-scope';
import { PAGE_SIZE } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { listKeyPages, type ListedKey } from './list-keys';
import type { Kv } from './store';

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

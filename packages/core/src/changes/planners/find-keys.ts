// How planners learn which keys there are. Each only lists, and spends few of the day's list calls.

import { compareKeys } from '../../model/key-entry';
import { toEntry } from '../../model/key-record';
import { chooserOf, WHOLE_NAMESPACE, type KeyScope } from '../../model/key-scope';
import { PAGE_SIZE } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { MIN_KEYS_PER_LIST } from '../../store/fetch-parts';
import { READS_PER_LIST } from '../../store/forecast';
import { listBranches, listKeyPages, listKeys } from '../../store/list-keys';
import type { ListedKey } from '../../store/own-writes';
import { readersFor } from '../../store/reader';
import type { Kv } from '../../store/store';
import { eachAtOnce } from '../../time/promises';
import type { KeyPlace, OnProgress } from '../plan';

/** The keys that a bulk plan starts from. */
export type Selection = { namespace: Namespace; scope: KeyScope; onProgress?: OnProgress };

/** A listed key as an operation expects it. */
export const placeOf = (namespace: Namespace, listed: ListedKey): KeyPlace => ({
  namespace,
  name: listed.name,
  expects: listed,
  inDoubt: listed.inDoubt,
});

/** Names that one listing looks for. It gives up at `reached`, if they are too far apart. */
type Span = { prefix: string; last: string; size: number; reached?: string };

/** A listing cannot be hurried, but several can go at once. Each ends in a page that is not full. */
const MAX_LISTINGS = 8;
const NAMES_PER_LISTING = 4 * PAGE_SIZE;

/** The first and last of some names bound them all. */
type Bounds = { first: string; last: string; size: number };

function widen(bounds: Bounds | undefined, name: string): Bounds {
  if (!bounds) return { first: name, last: name, size: 1 };
  if (compareKeys(name, bounds.first) < 0) bounds.first = name;
  else if (compareKeys(name, bounds.last) > 0) bounds.last = name;
  bounds.size++;
  return bounds;
}

/** The first and last names share what all those between them share. */
function spanOf({ first, last, size }: Bounds): Span {
  let prefix = '';
  for (const character of first) {
    if (!last.startsWith(prefix + character)) break;
    prefix += character;
  }
  return { prefix, last, size };
}

/** One span, or where many names fork only a few ways, one for each way. */
function spansOf(rowsByName: ReadonlyMap<string, number>): Span[] {
  let all: Bounds | undefined;
  for (const name of rowsByName.keys()) all = widen(all, name);
  if (!all) return [];
  const whole = spanOf(all);
  const most = Math.min(MAX_LISTINGS, all.size / NAMES_PER_LISTING);
  const forks = new Map<number, Bounds>();
  for (const name of rowsByName.keys()) {
    const next = name.codePointAt(whole.prefix.length);
    if (next === undefined) return [whole];
    forks.set(next, widen(forks.get(next), name));
    if (forks.size > most) return [whole];
  }
  return [...forks.values()].map(spanOf);
}

/**
 * Lists the part of a namespace that holds some names, for as long as that costs less than reading
 * them would. `placeAt` then says what each name holds, or that it must be read to tell.
 */
export async function findExisting(
  kv: Kv,
  namespace: Namespace,
  rowsByName: ReadonlyMap<string, number>,
  onProgress?: OnProgress,
) {
  const existing = new Map<number, ListedKey>();
  // The fast reader takes expirations from a listing, so each page spares it many single reads.
  const keysPerPage = readersFor(rowsByName.size).length > 1 ? MIN_KEYS_PER_LIST : READS_PER_LIST;
  let count = 0;

  async function listSpan(span: Span): Promise<void> {
    let keysLeft = Math.max(1, Math.floor(span.size / keysPerPage)) * PAGE_SIZE;
    for await (const page of listKeyPages(kv, namespace, { kind: 'prefix', prefix: span.prefix })) {
      for (const entry of page) {
        const row = rowsByName.get(entry.name);
        if (row !== undefined) existing.set(row, entry);
      }
      count += page.length;
      onProgress?.({ step: 'checking-target', count });
      const end = page.at(-1)!.name;
      if (compareKeys(end, span.last) >= 0) return;
      if ((keysLeft -= page.length) <= 0) return void (span.reached = end);
    }
  }

  const spans = spansOf(rowsByName);
  await eachAtOnce([...spans], MAX_LISTINGS, listSpan);
  const cutShort = spans.filter(({ reached }) => reached !== undefined);

  return {
    existing,
    placeAt(row: number, name: string): KeyPlace {
      const listed = existing.get(row);
      if (listed) return placeOf(namespace, listed);
      const span = cutShort.find(({ prefix }) => name.startsWith(prefix));
      const inDoubt = !!span && compareKeys(name, span.reached!) > 0;
      return { namespace, name, expects: null, inDoubt };
    },
  };
}

export function rowsByNameOf(keys: readonly { name: string }[]): Map<string, number> {
  const rowsByName = new Map<string, number>();
  keys.forEach(({ name }, row) => rowsByName.set(name, row));
  return rowsByName;
}

/** The keys of a scope as they are listed now. Picked rows may have been listed long ago. */
export async function listSelection(kv: Kv, selection: Selection): Promise<ListedKey[]> {
  const { namespace, scope, onProgress } = selection;
  const report = (count: number) => onProgress?.({ step: 'listing', count });
  if (scope.kind !== 'keys') return listKeys(kv, namespace, scope, report);

  const { branches = [] } = scope;
  const isInBranch = chooserOf({ kind: 'keys', entries: [], branches });
  const picked = scope.entries.filter(({ name }) => !isInBranch(name));
  const rowsByName = rowsByNameOf(picked);
  const { existing } = await findExisting(kv, namespace, rowsByName, ({ count }) => report(count));
  const keys = await listBranches(kv, namespace, branches, report);
  for (const row of rowsByName.values()) {
    keys.push(existing.get(row) ?? { ...toEntry(picked[row]!), inDoubt: true });
  }
  return keys.sort((a, b) => compareKeys(a.name, b.name));
}

/** A namespace's keys from its first, up to one that is not chosen. */
export async function listWhile(
  kv: Kv,
  namespace: Namespace,
  isChosen: (name: string) => boolean,
  onProgress?: OnProgress,
): Promise<{ entries: ListedKey[]; isEveryKey: boolean }> {
  const entries: ListedKey[] = [];
  for await (const page of listKeyPages(kv, namespace, WHOLE_NAMESPACE)) {
    for (const entry of page) {
      // A key that the app has just deleted does not spare the user the typing of the title.
      if (isChosen(entry.name)) entries.push(entry);
      else if (!entry.inDoubt || entry.sent) return { entries, isEveryKey: false };
    }
    onProgress?.({ step: 'listing', count: entries.length });
  }
  return { entries, isEveryKey: entries.length > 0 };
}

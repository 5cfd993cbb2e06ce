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

/** The first and last of the names bound them all, and share what they all share. */
function spanOf(names: readonly string[]): Span {
  let [first = ''] = names;
  let last = first;
  for (const name of names) {
    if (compareKeys(name, first) < 0) first = name;
    else if (compareKeys(name, last) > 0) last = name;
  }
  let prefix = '';
  for (const character of first) {
    if (!last.startsWith(prefix + character)) break;
    prefix += character;
  }
  return { prefix, last, size: names.length };
}

/** One span, or where many names fork only a few ways, one for each way. */
function spansOf(names: readonly string[]): Span[] {
  const whole = spanOf(names);
  const most = Math.min(MAX_LISTINGS, names.length / NAMES_PER_LISTING);
  const forks = new Map<number, string[]>();
  for (const name of names) {
    const next = name.codePointAt(whole.prefix.length);
    if (next === undefined) return [whole];
    if (!forks.get(next)?.push(name)) forks.set(next, [name]);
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

  const spans = spansOf([...rowsByName.keys()]);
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

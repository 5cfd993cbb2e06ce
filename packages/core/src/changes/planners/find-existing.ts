import type { Api } from '../../cloudflare/api';
import { compareKeys } from '../../model/compare-keys';
import type { KeyEntry } from '../../model/key-entry';
import { PAGE_SIZE } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { listKeyPages } from '../../store/list-keys';
import { lookUpEntry } from '../../store/read-key';
import type { OnProgress, Plan } from '../plan';

export const EXISTS = 'Already exists';

/** The first and last of the names bound them all, and share what they all share. */
function span(rowsByName: ReadonlyMap<string, number>) {
  let [first = ''] = rowsByName.keys();
  let last = first;
  for (const name of rowsByName.keys()) {
    if (compareKeys(name, first) < 0) first = name;
    else if (compareKeys(name, last) > 0) last = name;
  }
  let prefix = '';
  for (const character of first) {
    if (!last.startsWith(prefix + character)) break;
    prefix += character;
  }
  return { prefix, last };
}

export function rowsByNameOf(entries: readonly KeyEntry[]): Map<string, number> {
  const rowsByName = new Map<string, number>();
  entries.forEach(({ name }, row) => rowsByName.set(name, row));
  return rowsByName;
}

/** By row, the entry that each name already has in `namespace`. */
export async function findExisting(
  api: Api,
  namespace: Namespace,
  rowsByName: ReadonlyMap<string, number>,
  onProgress?: OnProgress,
): Promise<Map<number, KeyEntry>> {
  const existing = new Map<number, KeyEntry>();
  if (rowsByName.size === 0) return existing;
  const { prefix, last } = span(rowsByName);
  let count = 0;

  for await (const page of listKeyPages(api, namespace, { kind: 'prefix', prefix })) {
    let reached = '';
    for (const entry of page) {
      const row = rowsByName.get((reached = entry.name));
      if (row !== undefined) existing.set(row, entry);
    }
    count += page.length;
    onProgress?.({ step: 'checking-target', count });
    if (compareKeys(reached, last) >= 0) break;
    if (count < rowsByName.size * PAGE_SIZE) continue;

    // A few names in a huge namespace: asking for each is now the cheaper way.
    const overlay = api.recent.over(namespace.id);
    for (const [name, row] of rowsByName) {
      if (compareKeys(name, reached) <= 0) continue;
      const entry = overlay.has(name) ? overlay.get(name) : await lookUpEntry(api, namespace, name);
      if (entry) existing.set(row, entry);
    }
    break;
  }
  return existing;
}

/** Builds a plan that can be turned into its twin, with the other choice for keys that exist. */
export async function withExistingChoice(
  count: number,
  skipped: boolean,
  build: (skipExisting: boolean) => Promise<Plan>,
): Promise<Plan> {
  const toggle = () => withExistingChoice(count, !skipped, build);
  return { ...(await build(skipped)), existing: count > 0 ? { count, skipped, toggle } : null };
}

import type { Api } from '../../cloudflare/api';
import type { KeyEntry } from '../../model/key-entry';
import type { KeyScope } from '../../model/key-scope';
import type { Namespace } from '../../model/namespace';
import { listKeyPages, listKeys } from '../../store/list-keys';
import type { OnProgress } from '../plan';
import { findExisting, rowsByNameOf } from './find-existing';

/** The keys that a bulk plan starts from. */
export type Selection = { namespace: Namespace; scope: KeyScope; onProgress?: OnProgress };

/** For work that needs only names: picked rows come back as they were listed, however long ago. */
export const listChosen = (api: Api, { namespace, scope, onProgress }: Selection) =>
  listKeys(api, namespace, scope, (count) => onProgress?.({ step: 'listing', count }));

/** The keys as they are listed now, since a copy takes its metadata from the listing. */
export async function listSelection(api: Api, selection: Selection): Promise<KeyEntry[]> {
  const { namespace, scope, onProgress } = selection;
  const entries = await listChosen(api, selection);
  if (scope.kind !== 'keys') return entries;
  const listedNow = await findExisting(api, namespace, rowsByNameOf(entries), ({ count }) =>
    onProgress?.({ step: 'listing', count }),
  );
  return entries.map((entry, row) => listedNow.get(row) ?? entry);
}

/** A namespace's keys from its first, up to one that is not chosen. */
export async function listWhile(
  api: Api,
  namespace: Namespace,
  isChosen: (name: string) => boolean,
  onProgress?: OnProgress,
): Promise<{ entries: KeyEntry[]; isEveryKey: boolean }> {
  const entries: KeyEntry[] = [];
  for await (const page of listKeyPages(api, namespace, { kind: 'prefix', prefix: '' })) {
    for (const entry of page) {
      if (!isChosen(entry.name)) return { entries, isEveryKey: false };
      entries.push(entry);
    }
    onProgress?.({ step: 'listing', count: entries.length });
  }
  return { entries, isEveryKey: entries.length > 0 };
}

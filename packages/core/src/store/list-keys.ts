import type { Api } from '../cloudflare/api';
import { keyPages } from '../cloudflare/reads';
import { compareKeys } from '../model/compare-keys';
import type { KeyEntry } from '../model/key-entry';
import { inScope, type KeyScope } from '../model/key-scope';
import type { Namespace } from '../model/namespace';
import { listScope } from './list-scope';

/** A scope's keys, sorted, a page at a time, with the app's own recent writes laid over them. */
export async function* listKeyPages(
  api: Api,
  namespace: Namespace,
  scope: KeyScope,
): AsyncGenerator<KeyEntry[]> {
  const overlay = new Map(api.recent.over(namespace.id));
  const written = [...overlay.values()]
    .flatMap((entry) => (entry && scope.kind !== 'keys' && inScope(scope, entry.name) ? entry : []))
    .sort((a, b) => compareKeys(a.name, b.name));
  let next = 0;

  for await (const page of listScope(keyPages(api, namespace), scope)) {
    if (overlay.size === 0) {
      yield page;
      continue;
    }
    const merged: KeyEntry[] = [];
    for (const listed of page) {
      for (let own = written[next]; own; own = written[++next]) {
        const order = compareKeys(own.name, listed.name);
        if (order > 0) break;
        if (order < 0) merged.push(own);
      }
      const own = overlay.get(listed.name);
      if (own !== null) merged.push(own ?? listed);
    }
    if (merged.length > 0) yield merged;
  }
  if (next < written.length) yield written.slice(next);
}

/** All of them or an error: a listing that failed part-way is never returned. */
export async function listKeys(
  api: Api,
  namespace: Namespace,
  scope: KeyScope,
  onProgress?: (listed: number) => void,
): Promise<KeyEntry[]> {
  const entries: KeyEntry[] = [];
  for await (const page of listKeyPages(api, namespace, scope)) {
    for (const entry of page) entries.push(entry);
    onProgress?.(entries.length);
  }
  return entries;
}

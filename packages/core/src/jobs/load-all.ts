import { ref } from 'valtio/vanilla';
import type { NameScope } from '../model/key-scope';
import { isKind, toKvError, type KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import type { Kv } from '../store/store';
import { startJob, type Job } from './job';

/** The namespaces that could not be listed. One of them does not keep the others from loading. */
export type LoadAllProgress = { failures: { namespace: Namespace; error: KvError }[] };

/** Loads a scope to its end in each namespace's listing. */
export function startLoadAll(
  kv: Kv,
  namespaces: readonly Namespace[],
  scope: NameScope,
): Job<LoadAllProgress> {
  return startJob<LoadAllProgress>(kv, {
    long: true,
    progress: { failures: [] },
    async work({ kv: paced }, { progress }) {
      progress.failures = [];
      for (const namespace of namespaces) {
        try {
          await kv.store.listing(namespace).loadAll(scope, kv.store.freshPage(paced, namespace));
        } catch (error) {
          if (namespaces.length === 1 || isKind(error, 'cancelled', 'quota', 'throttled'))
            throw error;
          progress.failures.push(ref({ namespace, error: toKvError(error) }));
        }
      }
    },
  });
}

import type { Namespace } from '../model/namespace';
import { listKeyPages } from '../store/list-keys';
import { createBreather } from '../time/slicing';
import { createListingSorter, openSide, readSide, type Source } from './compare-sides';
import { joinByName } from './join-by-name';
import { planSync } from './plan-sync';

const FROM_SOURCE = { from: 'source' } as const;

/** A namespace as the source of a comparison. It is listed and read beside the target. */
export function namespaceSource(namespace: Namespace, target: Namespace): Source {
  return {
    readsPerKey: 2,

    async compareListings(kv, scope, onProgress) {
      const breathe = createBreather(kv.clock, kv.signal);
      const sorter = createListingSorter();
      const sides = [listKeyPages(kv, namespace, scope), listKeyPages(kv, target, scope)] as const;
      let listed = 0;
      for await (const keys of joinByName(...sides, ({ name }) => name)) {
        for (const key of keys) sorter.add(key.name, key.source ?? null, key.target ?? null);
        onProgress((listed += keys.length));
        await breathe();
      }
      return sorter.finish();
    },

    read: (places, keys) => readSide(places, namespace, 'source', keys),
    open: (kv, { name, source }, { maxBytes }) => openSide(kv, namespace, name, source, maxBytes),

    planSync: (kv, chosen) =>
      planSync(kv, target, chosen, {
        source: namespace,
        partsOf: ({ name, source }) => ({
          value: FROM_SOURCE,
          source: { namespace, name, expects: source },
        }),
      }),
  };
}

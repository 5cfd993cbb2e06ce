import { compareKeys } from '../model/key-entry';
import { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { listKeyPages } from '../store/list-keys';
import { inBackground } from '../time/promises';
import { createYielder } from '../time/slicing';
import { createListingSorter, openSide, readSide, type Source } from './compare-sides';
import { planSync } from './sync';

const FROM_SOURCE = { from: 'source' } as const;

/** A namespace as the source of a comparison. It is listed and read beside the target. */
export function namespaceSource(namespace: Namespace, target: Namespace): Source {
  return {
    readsPerKey: 2,

    async compareListings(kv, scope, onProgress) {
      const yieldToScreen = createYielder(kv.clock, kv.signal);
      const sorter = createListingSorter();
      const sides = [listKeyPages(kv, namespace, scope), listKeyPages(kv, target, scope)] as const;
      let listed = 0;
      for await (const keys of joinByName(...sides, ({ name }) => name)) {
        for (const key of keys) sorter.add(key.name, key.source ?? null, key.target ?? null);
        onProgress((listed += keys.length));
        await yieldToScreen();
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

type Joined<T> = { name: string; source: T | undefined; target: T | undefined };

/** Walks a stream of batches, with the next batch always on its way. */
function createCursor<T>(batches: AsyncIterator<T[], void>, nameOf: (item: T) => string) {
  let batch: T[] = [];
  let at = 0;
  let lastName = '';
  let coming: Promise<IteratorResult<T[], void>> | null = inBackground(batches.next());

  return {
    isWaiting: () => at === batch.length && coming !== null,

    async fill() {
      while (at === batch.length && coming) {
        const { done, value } = await coming;
        coming = done ? null : inBackground(batches.next());
        batch = done ? [] : value;
        at = 0;
      }
    },

    peekName: () => (at < batch.length ? nameOf(batch[at] as T) : undefined),

    take(name: string): T | undefined {
      // Out of order, a key that both sides hold would pass for an extra, which a sync deletes.
      if (compareKeys(lastName, name) >= 0)
        throw new KvError('bad-reply', 'The keys were listed out of order. Try again.');
      lastName = name;
      return batch[at++];
    },
  };
}

/** Pairs up two streams that are sorted by name, holding two batches of each at most. */
async function* joinByName<T>(
  sourceBatches: AsyncIterator<T[], void>,
  targetBatches: AsyncIterator<T[], void>,
  nameOf: (item: T) => string,
): AsyncGenerator<Joined<T>[], void, void> {
  const source = createCursor(sourceBatches, nameOf);
  const target = createCursor(targetBatches, nameOf);

  for (;;) {
    await Promise.all([source.fill(), target.fill()]);
    const joined: Joined<T>[] = [];
    while (!source.isWaiting() && !target.isWaiting()) {
      const inSource = source.peekName();
      const inTarget = target.peekName();
      const name = earlier(inSource, inTarget);
      if (name === undefined) return yield joined;
      joined.push({
        name,
        source: inSource === name ? source.take(name) : undefined,
        target: inTarget === name ? target.take(name) : undefined,
      });
    }
    yield joined;
  }
}

function earlier(a: string | undefined, b: string | undefined): string | undefined {
  if (a === undefined || b === undefined) return a ?? b;
  return compareKeys(a, b) <= 0 ? a : b;
}

import type { Namespace } from '../model/namespace';
import { createReader, type ReadOptions, type RecordReader } from '../store/reader';
import type { Answer, Reading } from '../store/readings';
import type { Kv } from '../store/store';
import { rewrites, type KeyPlace, type KeyPlan } from './plan';

/** A reading of up to this many keys updates the screens. A larger one would slow them down. */
const MAX_KEYS_PASSED_ON = 100;

export const mayReadFast = ({ store }: Kv, { namespace, source }: KeyPlan) =>
  [namespace, source].every((it) => !it || store.habits.readsFast(it));

export const mayRunFast = (kv: Kv, plan: KeyPlan) => mayReadFast(kv, plan) && !rewrites(plan);

export type PlaceReader = ReturnType<typeof createPlaceReader>;

/** Reads the keys that operations name, in whichever namespaces they are. */
export function createPlaceReader(kv: Kv, options: ReadOptions) {
  const readers = new Map<string, RecordReader>();

  function readerOf(namespace: Namespace): RecordReader {
    const reader = readers.get(namespace.id) ?? createReader(kv, namespace, options);
    readers.set(namespace.id, reader);
    return reader;
  }

  async function readIn(places: KeyPlace[], readings: Map<KeyPlace, Reading>): Promise<void> {
    const { namespace } = places[0]!;
    const results = await readerOf(namespace).read(
      places.map(({ name, expects, listed }) => ({
        name,
        hint: listed === undefined ? expects : listed,
      })),
    );
    const answers = new Map<string, Answer>();
    for (const [at, reading] of results.entries()) {
      if (reading) readings.set(places[at]!, reading);
      if (reading?.kind === 'read' && places.length <= MAX_KEYS_PASSED_ON) {
        answers.set(places[at]!.name, reading);
      }
    }
    if (answers.size > 0) kv.store.learn(namespace, answers);
  }

  return {
    readers: () => [...readers.values()],

    /** Where values are large, some places are left out of the result. */
    async read(places: readonly KeyPlace[]): Promise<Map<KeyPlace, Reading>> {
      const readings = new Map<KeyPlace, Reading>();
      await Promise.all(byNamespace(places).map((group) => readIn(group, readings)));
      return readings;
    },
  };
}

export function byNamespace<Item extends { namespace: Namespace }>(
  items: readonly Item[],
): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (!groups.get(item.namespace.id)?.push(item)) groups.set(item.namespace.id, [item]);
  }
  return [...groups.values()];
}

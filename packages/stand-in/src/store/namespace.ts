import { wait, type Clock } from '../clock';
import { toBytes } from '../wire/bytes';
import { compact } from '../wire/raw-metadata';
import { createKeyStore, type StoredKey } from './key-store';

export type KeyOptions = {
  /** Unix seconds. */
  expiration?: number | null;
  /** JSON text, or an object to serialise. */
  metadata?: string | object | null;
};

export type SeedKey = [name: string, value: string | Uint8Array, options?: KeyOptions];

export type NamespaceOptions = {
  jurisdiction?: string;
  mode?: 'instant';
  /** With `false`, a key's name in a path is taken as it stands, and `%2F` is no slash. */
  supportsUrlEncoding?: boolean;
  /** Drawn from only when the keys are first needed, so a generator costs nothing until then. */
  keys?: Iterable<SeedKey>;
};

const KEYS_PER_SLICE = 2000;
/** In an instant namespace, for each key written or deleted and for each list request. */
const CENTS_PER_OPERATION = 10;
const CENTS_PER_READ = 20 / 1_000_000;

/** A namespace. Its methods go round the API: they seed it, inspect it, or act as a second writer. */
export function createNamespace(
  clock: Clock,
  id: string,
  title: string,
  { keys = [], supportsUrlEncoding = true, ...traits }: NamespaceOptions,
) {
  const store = createKeyStore(clock);
  const seeds = keys[Symbol.iterator]();
  let seeded = false;

  const put = (...[name, value, { expiration = null, metadata = null } = {}]: SeedKey) =>
    store.write(name, { value, expiration, metadata: metadataText(metadata) });

  function seed(count = Infinity) {
    for (let i = 0; i < count && !seeded; i++) {
      const next = seeds.next();
      if (next.done) seeded = true;
      else put(...next.value);
    }
    return seeded;
  }

  function entries(prefix: string) {
    seed();
    return store.page(prefix, null, Infinity).keys;
  }

  const namespace = {
    id,
    title,
    supportsUrlEncoding,
    ...traits,
    visibleFrom: -Infinity,
    lastWriteAt: -Infinity,
    store,
    /** What the API has counted here. A bulk call counts each of its keys. */
    operations: { reads: 0, writes: 0, deletes: 0, lists: 0 },

    /** What those operations cost, to the cent. Outside instant mode a plan includes them. */
    dollarsSpent() {
      if (namespace.mode !== 'instant') return 0;
      const { reads, writes, deletes, lists } = namespace.operations;
      const cents = (writes + deletes + lists) * CENTS_PER_OPERATION + reads * CENTS_PER_READ;
      return Math.round(cents) / 100;
    },

    /** Seeds in slices, since the demo shares its thread with the screens. */
    async ready() {
      while (!seed(KEYS_PER_SLICE)) await wait(clock, 1);
    },

    put(...key: SeedKey) {
      seed();
      put(...key);
    },
    delete(name: string) {
      seed();
      store.write(name, null);
    },
    get(name: string) {
      seed();
      const key = store.read(name);
      return key && inspect(key);
    },
    names: (prefix = '') => entries(prefix).map(([name]) => name),
    /** Every live key, in listing order. */
    snapshot: () => new Map(entries('').map(([name, key]) => [name, inspect(key)])),
  };
  return namespace;
}

export type Namespace = ReturnType<typeof createNamespace>;

const inspect = ({ value, expiration, metadata }: StoredKey) => ({
  bytes: toBytes(value),
  expiration,
  metadata,
});

const metadataText = (metadata: string | object | null) =>
  typeof metadata === 'string' ? compact(metadata) : metadata && JSON.stringify(metadata);

import { ref } from 'valtio/vanilla';
import { startJob } from '../jobs/job';
import { encodeBase64, encodeUtf8 } from '../model/bytes';
import { compareKeys } from '../model/key-entry';
import { toEntry, type KeyRecord } from '../model/key-record';
import type { Namespace } from '../model/namespace';
import { caselessLiteral } from '../model/text';
import type { OwnWrite } from '../store/pending-writes';
import { createReader, readInBatches, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { bestKnown } from '../store/weigh-answer';
import { mayHoldSecret } from '../values/glance';
import type { SearchHit } from './search-keys';

export type ValueQuery = { text: string; ignoreCase: boolean; reader: Reader };

export type KeyGroup = { namespace: Namespace; keys: readonly SearchHit[] };

/** `unread` counts the keys, among those `searched`, whose value could not be read. */
export type ValueSearchProgress = {
  found: readonly KeyGroup[];
  searched: number;
  unread: number;
  total: number;
  startedAt: number;
};

export type ValueSearch = ReturnType<typeof startValueSearch>;

const CHARS_BEFORE = 10;
const EXCERPT_LENGTH = 90;
/** What says that a hit is in a secret may stand this far before the excerpt. */
const CHARS_OF_CONTEXT = 120;

/** Reads each value and looks for plain text in it. The hits follow later writes and reads. */
export function startValueSearch(kv: Kv, sources: readonly KeyGroup[], query: ValueQuery) {
  const excerptOf = createExcerpter(query);
  const groups = sources.map((source) => ({
    ...source,
    searched: new Set<string>(),
    hits: new Map<string, SearchHit>(),
  }));
  type Group = (typeof groups)[number];

  /** Returns whether the hits have changed. */
  function match({ hits }: Group, name: string, record: KeyRecord | null): boolean {
    const found = record && excerptOf(record);
    if (!found) return hits.delete(name);
    hits.set(name, { ...toEntry(record), ...found });
    return true;
  }

  function publishHits(): void {
    const found = groups.flatMap(({ namespace, hits }) => {
      const keys = [...hits.values()].sort((a, b) => compareKeys(a.name, b.name));
      return keys.length > 0 ? { namespace, keys } : [];
    });
    job.state.progress.found = ref(found);
  }

  const total = sources.reduce((count, { keys }) => count + keys.length, 0);
  const job = startJob<ValueSearchProgress>(kv, {
    long: true,
    progress: { found: [], searched: 0, unread: 0, total, startedAt: kv.clock.now() },
    async work({ kv: paced }, { progress }) {
      for (const group of groups) {
        const reader = createReader(paced, group.namespace, {
          reader: query.reader,
          purpose: 'show',
        });
        const left = group.keys.filter(({ name }) => !group.searched.has(name));
        await readInBatches(paced, left, { ...query, readers: () => [reader] }, async (batch) => {
          const readings = await reader.read(batch.map((hint) => ({ name: hint.name, hint })));
          const before = group.searched.size;
          let hasChanged = false;
          for (const [at, reading] of readings.entries()) {
            const { name } = batch[at]!;
            if (!reading) continue;
            group.searched.add(name);
            if (reading.kind !== 'read') progress.unread++;
            else hasChanged = match(group, name, bestKnown(reading)) || hasChanged;
          }
          progress.searched += group.searched.size - before;
          if (hasChanged) publishHits();
          return batch.filter((_, at) => !readings[at]);
        });
      }
    },
  });

  function follow(namespaceId: string, keys: readonly OwnWrite[]): void {
    const group = groups.find(({ namespace }) => namespace.id === namespaceId);
    const known = group ? keys.filter(({ name }) => group.searched.has(name)) : [];
    if (known.filter(({ name, after }) => match(group!, name, after)).length > 0) publishHits();
  }
  const unfollow = [
    kv.store.onWrites(follow),
    kv.store.onReads((namespaceId, name, after) => follow(namespaceId, [{ name, after }])),
  ];

  return {
    ...job,
    /** How many of these keys it has not searched: not yet, or because they came later. */
    countUnsearched: (listed: readonly KeyGroup[]) =>
      listed.reduce((count, { namespace, keys }) => {
        const group = groups.find((it) => it.namespace.id === namespace.id);
        return count + keys.filter(({ name }) => !group?.searched.has(name)).length;
      }, 0),
    /** Ends it for good. */
    close(): void {
      job.stop();
      for (const stop of unfollow) stop();
    },
  };
}

function createExcerpter({ text, ignoreCase }: ValueQuery) {
  const finder = (needle: string) => {
    const literal = caselessLiteral(needle);
    return (value: string) => (ignoreCase ? value.search(literal) : value.indexOf(needle));
  };
  const findInText = finder(text);
  // `atob` gives one character a byte, so bytes are searched natively too.
  const findInBytes = finder(atob(encodeBase64(encodeUtf8(text))));

  return ({ name, value, base64 }: KeyRecord): Pick<SearchHit, 'excerpt' | 'isSecret'> | null => {
    const at = base64 ? findInBytes(atob(value)) : findInText(value);
    if (at === -1) return null;
    if (base64) return { excerpt: `at byte ${at}` };
    const start = Math.max(0, at - CHARS_BEFORE);
    const end = start + EXCERPT_LENGTH;
    // Rebuilt from its characters: a plain slice would keep the whole value in memory.
    const words = [...value.slice(start, end).replace(/\p{Surrogate}/gu, '')].join('');
    const excerpt =
      (start > 0 ? '…' : '') + words.replace(/\s+/g, ' ').trim() + (end < value.length ? '…' : '');
    const isSecret = mayHoldSecret(name, value.slice(Math.max(0, start - CHARS_OF_CONTEXT), end));
    return isSecret ? { excerpt, isSecret } : { excerpt };
  };
}

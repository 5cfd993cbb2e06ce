// Watch compares one key with itself, every few seconds, for as long as someone is looking.

import { proxy, ref, subscribe } from 'valtio/vanilla';
import { valueLine, type ValueLine } from '../changes/value-line';
import { withOptions } from '../cloudflare/api';
import type { KeyRecord } from '../model/key-record';
import { isKind, isPassingFault, toKvError, type KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { matches, matchesExpiration, matchesMetadata, matchesValue } from '../model/version';
import { readKey } from '../store/reader';
import type { Kv } from '../store/store';
import { sleep } from '../time/clock';

export const WATCH_EVERY_MS = 5000;
export const WATCH_FOR_MS = 10 * 60_000;
/** A watch that has downloaded this much ends early. */
const MAX_WATCH_BYTES = 20 * 1024 * 1024;
const MAX_VALUE_BYTES_WATCHED = 1024 * 1024;
const MAX_CHANGES = 50;

/** Of a key that still exists, only the parts that differ are set. */
export type WatchedChange = {
  /** When it was seen, by Cloudflare's clock. It was made up to a minute earlier. */
  at: number;
  kind: 'created' | 'changed' | 'deleted';
  /** It is this app's own write. */
  isOwn: boolean;
  value?: ValueLine;
  metadata?: ValueLine;
  expiration?: { before: number | null; after: number | null };
};

export type WatchState = {
  /** Why it is over. `large` is a value, or a sum of downloads, that is not worth repeating. */
  ended: 'stopped' | 'time' | 'large' | 'failed' | null;
  /** By the connection's clock. */
  until: number;
  /** What Cloudflare bills. */
  reads: number;
  /** The newest comes first, and the oldest are dropped. */
  changes: readonly WatchedChange[];
  /** All that were seen. */
  count: number;
  /** Of the last read. */
  failure: KvError | null;
};

const asText = (metadata: string | null) =>
  metadata === null ? null : { value: metadata, base64: false };

function describe(before: KeyRecord | null, after: KeyRecord | null) {
  if (!before || !after) {
    return { kind: after ? 'created' : 'deleted', value: valueLine(before, after) } as const;
  }
  return {
    kind: 'changed',
    value: matchesValue(before, after) ? undefined : valueLine(before, after),
    metadata: matchesMetadata(before, after)
      ? undefined
      : valueLine(asText(before.metadata), asText(after.metadata)),
    expiration: matchesExpiration(before, after)
      ? undefined
      : { before: before.expiration, after: after.expiration },
  } as const;
}

export type Watch = ReturnType<typeof startWatch>;

/** Watches a key that a screen holds open. It reads exactly, and never lists. */
export function startWatch(kv: Kv, namespace: Namespace, name: string) {
  const { clock, store } = kv;
  const openKey = store.openKey(namespace, name).state;
  const lifetime = new AbortController();
  const state = proxy<WatchState>({
    ended: null,
    until: clock.now() + WATCH_FOR_MS,
    reads: 0,
    changes: ref([]),
    count: 0,
    failure: null,
  });
  let last: KeyRecord | null | undefined;
  let isInSight = true;
  let bytes = 0;

  const counted: Kv = {
    ...kv,
    async send(accountId, request) {
      state.reads++;
      const reply = await kv.send(accountId, request);
      bytes += reply.bytes?.length ?? 0;
      return reply;
    },
  };

  /** It follows the open key, so that a refresh or an edit counts as well, and lag does not. */
  function compare(): void {
    const { shown } = openKey;
    if (!shown || shown.kind === 'large') return;
    const [before, after] = [last, shown.kind === 'found' ? shown.record : null];
    last = after;
    if (before === undefined || before === after || matches(before, after)) return;
    const own = store.pending.unlistedIn(namespace.id, clock.now()).get(name);
    const isOwn = own !== undefined && matches(own.after, after);
    const change = { ...describe(before, after), at: kv.serverNow(), isOwn };
    state.changes = ref([change, ...state.changes].slice(0, MAX_CHANGES));
    state.count++;
  }
  const stopComparing = subscribe(openKey, compare);
  compare();

  function end(why: WatchState['ended']): void {
    if (state.ended) return;
    compare();
    stopComparing();
    lifetime.abort();
    state.ended = why;
  }

  async function readOnce(): Promise<void> {
    const api = withOptions(counted, { signal: lifetime.signal, background: true });
    const options = { purpose: 'check', maxBytes: MAX_VALUE_BYTES_WATCHED } as const;
    try {
      const reading = await readKey(api, namespace, { name, hint: last ?? undefined }, options);
      state.failure = null;
      if (reading.kind === 'large' || bytes > MAX_WATCH_BYTES) end('large');
    } catch (error) {
      if (isKind(error, 'cancelled')) return;
      state.failure = ref(toKvError(error));
      const passes = isPassingFault(error) || isKind(error, 'offline', 'throttled', 'changing');
      if (!passes) end('failed');
    }
  }

  async function run(): Promise<void> {
    while (clock.now() < state.until) {
      if (isInSight && kv.status.online && kv.status.foreground) await readOnce();
      await sleep(clock, WATCH_EVERY_MS, lifetime.signal);
    }
    end('time');
  }
  // Only the end of the watch cuts its sleep short.
  run().catch(() => {});

  return {
    state,
    stop: () => end('stopped'),
    /** Out of sight it reads nothing, and its time goes on running. */
    setInSight: (value: boolean) => void (isInSight = value),
  };
}

// The starts of the values of the rows on screen. They are not records, so no write can rest on
// them. Nobody asked for these reads, so they are few, go behind the user's taps and never list.

import pLimit from 'p-limit';
import { proxy, ref, subscribe } from 'valtio/vanilla';
import { withOptions } from '../cloudflare/api';
import { getTexts, type BulkText } from '../cloudflare/reads';
import { decodeBase64 } from '../model/bytes';
import { valueBytes, type KeyRecord } from '../model/key-record';
import { isKind, toKvError, type KvError } from '../model/kv-error';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { matches } from '../model/version';
import { glanceAt, type Glance } from '../values/glance';
import { isTextOf, looksIntact, MAX_BULK_READ, readAsText } from './bulk-texts';
import { prefixStem } from './key-tree';
import type { Listing } from './listing';
import { doubtOf, type Doubt } from './open-key';
import type { OwnWrite } from './pending-writes';
import type { Answer } from './readings';
import type { Kv, WriteNews } from './store';
import { bestKnown } from './weigh-answer';

export type RowValue = {
  /** When it was asked for, or its write confirmed. */
  at: number;
  doubt: Doubt | null;
} & (
  | ({ kind: 'found'; metadata: string | null } & Omit<Glance, 'fields'>)
  /** `unread` is a key that bulk reads leave out. */
  | { kind: 'missing' | 'large' | 'unread' }
);

/** A reply for rows is abandoned past this. */
const MAX_ROW_BYTES = 128 * 1024;
/** More than a row can show, and a whole number of bytes in base64. */
const HEAD_CHARS = 640;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1f]/;

/** A bulk read turns other bytes into U+FFFD. Text can hold that too, but not beside controls. */
function headAsText({ value, base64 }: KeyRecord): string | null {
  const head = value.slice(0, HEAD_CHARS);
  const text = base64 ? readAsText(decodeBase64(head)) : head;
  return text.includes('\ufffd') && CONTROL_CHARACTER.test(text) ? null : text;
}

function toRowValue(record: KeyRecord | null, at: number, doubt: Doubt | null): RowValue {
  if (!record) return { kind: 'missing', at, doubt };
  if (record.value.length > MAX_ROW_BYTES) return { kind: 'large', at, doubt };
  // Through JSON, since a plain slice would keep the whole value in memory.
  const text = JSON.parse(JSON.stringify(headAsText(record))) as string | null;
  const { flag, start, isSecret } = glanceAt(record.name, { text, type: 'text' });
  return { kind: 'found', flag, start, isSecret, metadata: record.metadata, at, doubt };
}

const rowValueOf = (answer: Answer) => toRowValue(bestKnown(answer), answer.at, doubtOf(answer));

/** Weighs the texts of a bulk read against the app's own writes, and settles none of them. */
function createRowJudge({ store: { pending } }: Kv, namespaceId: string, at: number) {
  const judge = pending.judgeIn(namespaceId);

  function toRecord(name: string, { text, metadata }: BulkText): KeyRecord {
    const { after, replaced } = pending.lastWrite(namespaceId, name) ?? {};
    // A bulk read damages binary values, so we look for the side of the write that would read so.
    const binary = (looksIntact(text) ? [] : [after, replaced]).find(
      (side) => side?.base64 && isTextOf(valueBytes(side), text),
    );
    const { value, base64 } = binary ?? { value: text, base64: false };
    return { name, value, base64, metadata, expiration: after?.expiration ?? null, fast: true };
  }

  return (name: string, text: BulkText | null | undefined): RowValue => {
    if (text === undefined) return { kind: 'unread', at, doubt: null };
    const record = text && toRecord(name, text);
    // A row has no expiration of its own, so a write that changed nothing else never lags in it.
    const isAsWritten = matches(pending.lastWrite(namespaceId, name)?.after ?? null, record);
    const expirationFrom = isAsWritten ? 'value' : 'hint';
    const lag = judge(name, record, { at, expirationFrom, settlesNothing: true });
    return rowValueOf({ kind: 'read', record, at, ...lag });
  };
}

/** After so many reads in all namespaces together, rows wait until the user asks for more. */
export const ROW_READS_UNASKED = 2000;
/** The rows must have stayed the same for this long. */
const REST_MS = 200;
/** An older value is read again when its row next comes to rest on screen. */
const FRESH_MS = 60_000;
const PENDING_PAUSE_MS = 5000;
/** A namespace that has had so many replies abandoned is left alone. */
const MAX_ABANDONED = 20;
/** A reply with so many values and no text among them shows that a branch holds none. */
const MANY_BINARY = 8;
const MAX_KEPT = 2000;

/** A valtio proxy. */
export type RowBudget = { readsLeft: number };

type RowValuesState = {
  values: ReadonlyMap<string, RowValue>;
  /** By prefix, the branches that are not worth reading. */
  skipped: ReadonlyMap<string, Skip>;
  /** No branch is. */
  allLarge: boolean;
  /** Nothing more is read until `goOn`, or until the keys are listed again. */
  failure: KvError | null;
};

type Skip = 'large' | 'binary';

/** Why a key's row is not read, if there is a reason in its branch. */
export const skipOf = ({ skipped, allLarge }: RowValuesState, name: string): Skip | undefined =>
  allLarge ? 'large' : skipped.get(prefixStem(name));

const nothingRead = (): RowValuesState => ({
  values: ref(new Map()),
  skipped: ref(new Map()),
  allLarge: false,
  failure: null,
});

const isPending = ({ doubt }: RowValue) => doubt !== null && doubt !== 'like-replaced';

export type RowValues = ReturnType<typeof createRowValues>;

export function createRowValues(kv: Kv, namespace: Namespace, listing: Listing) {
  const { clock, store } = kv;
  const budget = store.rowBudget;
  const state = proxy(nothingRead());
  const screens = new Set<{ names: readonly string[] }>();
  const inTurn = pLimit(1);
  let cancelWait: (() => void) | null = null;
  let reading = new AbortController();
  let abandoned = 0;

  const onScreen = () => [...new Set([...screens].flatMap(({ names }) => names))];

  /** The newer of two readings stays, whichever arrives last. The oldest rows are dropped. */
  function keep(found: readonly (readonly [string, RowValue])[]): void {
    if (found.length === 0) return;
    const values = new Map(state.values);
    for (const [name, value] of found) {
      if (value.at < (values.get(name)?.at ?? -Infinity)) continue;
      values.delete(name);
      values.set(name, value);
    }
    for (const name of values.keys()) if (values.size > MAX_KEPT) values.delete(name);
    state.values = ref(values);
    if (!cancelWait && found.some(([, value]) => isPending(value))) readAfter(PENDING_PAUSE_MS);
  }

  function skip(names: readonly string[], why: Skip): void {
    const branches = names.map((name) => [prefixStem(name), why] as const);
    state.skipped = ref(new Map([...state.skipped, ...branches]));
  }

  /** One request. Resolves to whether its reply was small enough to be had. */
  function ask(names: string[], signal: AbortSignal): Promise<boolean> {
    const api = withOptions(kv, { signal, background: true });
    return store.pending.during(async (askedAt) => {
      budget.readsLeft -= names.length;
      try {
        const texts = await getTexts(api, namespace, names, MAX_ROW_BYTES);
        const judge = createRowJudge(kv, namespace.id, askedAt);
        const found = names.map((name, at) => [name, judge(name, texts[at])] as const);
        const isBinary = found.every(([, it]) => it.kind === 'found' && it.start === null);
        if (isBinary && found.length >= MANY_BINARY) skip(names, 'binary');
        keep(found);
        return true;
      } catch (error) {
        if (!isKind(error, 'too-large')) throw error;
        state.allLarge = ++abandoned >= MAX_ABANDONED;
        return false;
      }
    });
  }

  /** One large value must not hide its neighbours. Where both halves are large, most values are. */
  async function readAround(names: string[], signal: AbortSignal): Promise<void> {
    if (names.length === 1)
      return keep([[names[0]!, { kind: 'large', at: clock.now(), doubt: null }]]);
    if (state.allLarge || budget.readsLeft < names.length) return;
    const middle = Math.ceil(names.length / 2);
    const halves = [names.slice(0, middle), names.slice(middle)];
    const fit = await Promise.all(halves.map((half) => ask(half, signal)));
    const large = halves.filter((_, at) => !fit[at]);
    if (large.length === 2 && names.length > 2) return skip(names, 'large');
    for (const half of large) await readAround(half, signal);
  }

  function isDue(name: string): boolean {
    const known = state.values.get(name);
    if (!known) return !skipOf(state, name) && !keyNameProblem(name);
    if (isPending(known)) return true;
    return known.kind !== 'large' && clock.now() - known.at > FRESH_MS && !skipOf(state, name);
  }

  async function readDue(): Promise<void> {
    const { online, foreground } = kv.status;
    if (cancelWait || state.failure || !online || !foreground) return;
    if (!store.habits.readsFast(namespace)) return;
    const names = onScreen().filter(isDue).slice(0, Math.min(MAX_BULK_READ, budget.readsLeft));
    if (names.length === 0) return;
    const { signal } = reading;
    try {
      if (!(await ask(names, signal))) await readAround(names, signal);
    } catch (error) {
      if (!isKind(error, 'cancelled', 'offline')) state.failure = ref(toKvError(error));
    }
  }

  function readAfter(ms: number): void {
    cancelWait?.();
    cancelWait = null;
    if (screens.size === 0) return;
    cancelWait = clock.setTimer(ms, () => {
      cancelWait = null;
      void inTurn(readDue);
    });
  }

  /** No value is older than the listing, so the age that a screen gives is true of both. */
  function startOver(): void {
    reading.abort();
    reading = new AbortController();
    abandoned = 0;
    Object.assign(state, nothingRead());
    readAfter(REST_MS);
  }

  let { restarts } = listing.state;
  const onListing = () => {
    if (restarts !== listing.state.restarts) startOver();
    restarts = listing.state.restarts;
  };
  subscribe(listing.state, onListing, true);

  return {
    state,

    /** Says which keys a screen shows, until the returned function is called. */
    show(names: readonly string[]): () => void {
      const screen = { names };
      screens.add(screen);
      readAfter(REST_MS);
      return () => {
        screens.delete(screen);
        readAfter(REST_MS);
      };
    },

    /** Goes on after a failure, or with as many reads again after a pause. */
    goOn(): void {
      if (budget.readsLeft <= 0) budget.readsLeft = ROW_READS_UNASKED;
      state.failure = null;
      readAfter(0);
    },

    /** Takes in what other reads have found of keys that have a row. */
    learn(answers: ReadonlyMap<string, Answer>): void {
      const shown = new Set(onScreen());
      const known = [...answers].filter(([name]) => state.values.has(name) || shown.has(name));
      keep(known.map(([name, answer]) => [name, rowValueOf(answer)]));
    },

    /** Takes in writes of the app's own, which Cloudflare confirmed or left unanswered. */
    noteWrites(writes: readonly OwnWrite[], { lost, seenAt }: WriteNews): void {
      const [at, shown] = [seenAt ?? clock.now(), new Set(onScreen())];
      const changed = writes.flatMap(({ name, after }): [string, RowValue][] => {
        const known = state.values.get(name);
        if (lost) return known ? [[name, { ...known, doubt: 'unconfirmed' }]] : [];
        return known || shown.has(name) ? [[name, toRowValue(after, at, null)]] : [];
      });
      keep(changed);
    },

    close(): void {
      screens.clear();
      startOver();
    },
  };
}

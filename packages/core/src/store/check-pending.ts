import { fitsInPath } from '../cloudflare/paths';
import { getValue } from '../cloudflare/reads';
import { toEntry } from '../model/key-record';
import { isKind } from '../model/kv-error';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { sleep } from '../time/clock';
import { createBulkTexts, MAX_BULK_READ, type TextSlot } from './bulk-texts';
import type { OwnWrite } from './pending-writes';
import { createReader, readKey } from './reader';
import type { Answer } from './readings';
import type { Kv } from './store';
import { bestKnown } from './weigh-answer';

const LONGEST_PAUSE_MS = 10_000;
const MAX_FAILURES = 10;
/** Without bulk reads, checking more keys than this would use up the calls kept for taps. */
const MAX_READ_SINGLY = 2;
const MAX_CHECKED_BYTES = 1024 * 1024;

/** The checks under way, by the store and the keys that they are for. */
const underWay = new WeakMap<object, Set<string>>();

/** A large value is not downloaded unasked. Its write stays pending for its minute. */
export const isWorthChecking = ({ after }: OwnWrite) =>
  (after?.value.length ?? 0) <= MAX_CHECKED_BYTES;

/** 1, 2, 4 and 8 seconds, then 10 each time, and never past `until` by more than a moment. */
export const pauseBefore = (round: number, now: number, until: number) =>
  Math.min(1000 * 2 ** round, LONGEST_PAUSE_MS, Math.max(until - now, 1000));

/** Reads keys until none of them is pending, and tells the store each time. It never lists. */
export async function checkPending(kv: Kv, namespace: Namespace, names: string[]): Promise<void> {
  const checks = underWay.get(kv.store) ?? new Set<string>();
  const id = JSON.stringify([namespace.id, names]);
  const most = kv.store.habits.readsFast(namespace) ? MAX_BULK_READ : MAX_READ_SINGLY;
  if (names.length === 0 || names.length > most || checks.has(id)) return;
  underWay.set(kv.store, checks.add(id));

  const options = { reader: 'fast', purpose: 'check', maxBytes: MAX_CHECKED_BYTES } as const;
  let until = Infinity;

  /** Returns the names that are pending still. */
  async function readOnce(left: string[]): Promise<string[]> {
    const own = kv.store.pending.unlistedIn(namespace.id, kv.clock.now());
    const wanted = left.map((name) => {
      const write = own.get(name);
      return { name, hint: write ? write.after : kv.store.loadedEntry(namespace, name) };
    });
    const readings = await createReader(kv, namespace, options).read(wanted);
    const answers = new Map<string, Answer>();
    for (const [at, reading] of readings.entries()) {
      if (reading?.kind === 'failed') throw reading.error;
      if (reading?.kind === 'read') answers.set(left[at]!, reading);
    }
    kv.store.learn(namespace, answers);
    const pending = [...answers].filter(([, answer]) => answer.pending);
    until = Math.min(...pending.map(([, answer]) => answer.pending!.until));
    return pending.map(([name]) => name);
  }

  try {
    for (let left = names, round = 0, failures = 0; failures < MAX_FAILURES; round++) {
      if (kv.status.online && kv.status.foreground) {
        left = await readOnce(left).catch((error: unknown) => {
          if (isKind(error, 'cancelled', 'namespace-missing', 'quota')) throw error;
          failures++;
          return left;
        });
      }
      if (left.length === 0) return;
      await sleep(kv.clock, pauseBefore(round, kv.clock.now(), until), kv.signal);
    }
  } catch {
    // The key keeps its mark, and the next Reload says what is wrong.
  } finally {
    checks.delete(id);
  }
}

/** By name, whether there is such a key. It reads in bulk, and leaves out what that cannot tell. */
export async function checkExistence(kv: Kv, namespace: Namespace, names: string[]) {
  const slots = names.map((name): TextSlot => ({ name }));
  let received = 0;
  await createBulkTexts(kv, namespace).fill(
    slots,
    (bytes) => (received += bytes) < 8 * MAX_CHECKED_BYTES,
  );
  return new Map(
    slots.flatMap(({ name, text }) => (text === undefined ? [] : [[name, text !== null]])),
  );
}

/**
 * Reads a name that the listing lacks, since the key may be newer than the listing, and adds the
 * key if there is one. It never lists, and a name that no key has costs one request.
 */
export async function askForName(kv: Kv, namespace: Namespace, name: string): Promise<void> {
  const { store } = kv;
  if (keyNameProblem(name) || store.loadedEntry(namespace, name)) return;
  // The listing follows the app's own writes, which a read may not show yet.
  if (store.pending.unlistedIn(namespace.id, kv.clock.now()).get(name)) return;
  if (fitsInPath(namespace, name) && !(await getValue(kv, namespace, name, { maxBytes: 0 })))
    return;

  const options = { purpose: 'check', maxBytes: MAX_CHECKED_BYTES } as const;
  const reading = await readKey(kv, namespace, { name }, options);
  const found = reading.kind === 'large' ? reading.entry : bestKnown(reading);
  if (found && !store.loadedEntry(namespace, name)) {
    store.listing(namespace).apply([{ name, entry: toEntry(found) }]);
  }
}

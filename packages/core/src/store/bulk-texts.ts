// Bulk reads give values as text, which damages some. This file asks for them in batches that fit,
// and checks that the server decodes as expected before anything rests on it.

import { fitsInPath } from '../cloudflare/paths';
import { getTexts, getValue, type BulkText } from '../cloudflare/reads';
import { decodeUtf8, hasLoneSurrogate, isAscii } from '../model/bytes';
import { BYTE_ORDER_MARK } from '../model/key-record';
import { isKind, isPassingFault, KvError, recoverWith } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import type { Kv } from './store';

export const MAX_BULK_READ = 100;
/** One value in this many is checked against a single read. */
export const CHECK_EVERY = 1000;
const TARGET_REPLY_BYTES = 1024 * 1024;
const MAX_REPLY_BYTES = 4 * TARGET_REPLY_BYTES;
const BATCHES_AT_ONCE = 10;
const CANDIDATES_PER_CHECK = 3;

/** A key being read. `text` is `null` for no such key, and stays unset where none was given. */
export type TextSlot = { name: string; text?: BulkText | null; textAt?: number; asked?: boolean };

export const looksIntact = (text: string) =>
  !text.includes('\ufffd') && !text.startsWith(BYTE_ORDER_MARK) && !hasLoneSurrogate(text);

const lenientDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** With U+FFFD for whatever is not UTF-8. */
export const readAsText = (bytes: Uint8Array) => lenientDecoder.decode(bytes);

/** Whether `text` is what a bulk read would make of these bytes. */
export function isTextOf(bytes: Uint8Array, text: string): boolean {
  const decoded = readAsText(bytes);
  return decoded === text || decoded === BYTE_ORDER_MARK + text;
}

export function createBulkTexts(kv: Kv, namespace: Namespace) {
  const { habits } = kv.store;
  const isOffered = () => !habits.noBulkReads.has(namespace.account.id);
  /** Whether ASCII, and other text, have been seen to come back as stored. */
  const trusted = new Set<boolean>();
  let batchSize = MAX_BULK_READ;
  let firstReply: Promise<unknown> | undefined;
  let [seen, sampled] = [0, 0];

  /** Resolves to whether the batch was answered. */
  async function ask(batch: TextSlot[], maxBytes: number): Promise<boolean> {
    try {
      const names = batch.map(({ name }) => name);
      const texts = await getTexts(kv, namespace, names, maxBytes);
      const textAt = kv.clock.now();
      let bytes = 1;
      for (const [at, text] of texts.entries()) {
        Object.assign(batch[at]!, { text, textAt });
        bytes += text?.text.length ?? 0;
        if (text?.expiration) habits.expirationInBulk = true;
      }
      const fitting = Math.floor((TARGET_REPLY_BYTES * batch.length) / bytes);
      batchSize = Math.max(1, Math.min(fitting, MAX_BULK_READ));
      return true;
    } catch (error) {
      if (isKind(error, 'refused', 'no-route', 'bad-account')) {
        habits.noBulkReads.add(namespace.account.id);
      } else if (!isKind(error, 'too-large', 'rejected') && !isPassingFault(error)) throw error;
      if (batch.length > 1) batchSize = Math.min(batchSize, Math.ceil(batch.length / 2));
      return false;
    }
  }

  /** Fills the slots, and stops early once `onBytes` says that enough is held. */
  async function fill(
    slots: readonly TextSlot[],
    onBytes: (bytes: number) => boolean,
    maxBytes = MAX_REPLY_BYTES,
  ): Promise<void> {
    const left = [...slots];
    let goOn = true;
    async function takeBatch(): Promise<void> {
      const batch = left.splice(0, isOffered() ? batchSize : left.length);
      const answered = isOffered() && (await ask(batch, maxBytes));
      if (!answered && isOffered() && batch.length > 1) return void left.unshift(...batch);
      for (const slot of batch) slot.asked = true;
      goOn = onBytes(batch.reduce((sum, { text }) => sum + (text?.text.length ?? 0), 0));
    }
    if (left.length === 0) return;
    // Nothing says how large the values are, so one request goes first.
    await (firstReply ??= takeBatch());
    const takeBatches = async () => {
      while (left.length > 0 && goOn) await takeBatch();
    };
    await Promise.all(Array.from({ length: BATCHES_AT_ONCE }, takeBatches));
  }

  async function storedText(name: string): Promise<string | null | undefined> {
    const download = await getValue(kv, namespace, name).catch(
      recoverWith(null, 'no-reply', 'server', 'bad-reply', 'rejected'),
    );
    return download?.bytes ? decodeUtf8(download.bytes) : undefined;
  }

  /**
   * Whether a single read confirms the text. It is `false` if the key changed or could not be read.
   */
  async function passes({ name, text }: TextSlot): Promise<boolean> {
    const stored = await storedText(name);
    if (stored === text?.text) return true;
    if (stored === undefined) return false;
    const again: TextSlot = { name };
    await ask([again], MAX_REPLY_BYTES);
    if (again.text?.text !== text?.text || (await storedText(name)) !== stored) return false;
    habits.inexactIn.add(namespace.id);
    throw Object.assign(new KvError('inexact'), { afterUse: trusted.has(isAscii(text!.text)) });
  }

  const checking = new Map<boolean, Promise<void>>();

  function checkKind(ascii: boolean, slots: TextSlot[]): Promise<void> {
    const check = async () => {
      const ofKind = slots.filter(({ text }) => isAscii(text!.text) === ascii);
      for (const slot of ofKind.slice(0, CANDIDATES_PER_CHECK)) {
        if (await passes(slot)) return void trusted.add(ascii);
      }
    };
    const after = checking.get(ascii) ?? Promise.resolve();
    const checked = after.then(() => (trusted.has(ascii) ? undefined : check()));
    checking.set(ascii, checked);
    return checked;
  }

  return {
    fill,

    /**
     * Compares the first ASCII text and the first other one with single reads, and with `sample`
     * one in a thousand after that. Throws `inexact` where they differ twice.
     */
    async check(all: TextSlot[], { sample }: { sample: boolean }): Promise<void> {
      const slots = all.filter(({ name }) => fitsInPath(namespace, name));
      const last = slots.at(-1);
      if (!last) return;
      seen += slots.length;
      const isDue = sample && seen > Math.max(1, trusted.size + sampled) * CHECK_EVERY;
      if (isDue) sampled++;
      await Promise.all([checkKind(true, slots), checkKind(false, slots), isDue && passes(last)]);
    },

    isTrusted: (text: string) => trusted.size === 2 || trusted.has(isAscii(text)),
  };
}

// No call gives a whole record byte for byte. A single read has the bytes and the expiration, a
// bulk read has the metadata and a text, and a listing has no value. This file asks for the parts
// in as few requests as it can, and `readings.ts` decides whether they belong together.

import { fitsInPath } from '../cloudflare/paths';
import { getMetadata, getValue, type Download } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { isKind, isPassingFault, KvError, toKvError } from '../model/kv-error';
import { MAX_VALUE_BYTES } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { matchesMetadata, sizeOf, type Version } from '../model/version';
import { eachAtOnce, inBackground } from '../time/promises';
import { groupByPage, isCovered, listAgain } from './bookmarks';
import { createBulkTexts, isTextOf, looksIntact, type TextSlot } from './bulk-texts';
import { lookUpEntry } from './list-keys';
import type { Kv } from './store';

export type FetchOptions = {
  /**
   * - `write`: a write or a file rests on it, so no part comes from an earlier listing.
   * - `show`: it may list a key whose expiration is in doubt.
   * - `check`: it runs by itself, and so never lists.
   */
  purpose: 'write' | 'show' | 'check';
  maxBytes?: number;
  onProgress?: (received: number) => void;
  /**
   * Throw `inexact` if bulk reads fail, so that the job can start over in smaller, exact batches.
   */
  startsOver?: boolean;
};

/** One try at one key: what is asked, then the parts that came. */
export type Parts = TextSlot & {
  /** What was last seen of the key, or `null` if it was seen not to exist. */
  hint?: Version | null;
  exactly: boolean;
  /** The text came back as stored wherever that was checked, and its expiration can be had. */
  textServes?: boolean;
  /** The text is of a time before the app's own write, and a single read would be too. */
  isLate?: boolean;
  download?: Download | null;
  downloadAt?: number;
  /** The download is of the same value as the text. */
  agrees?: boolean;
  /** From a call of its own, made after the download. */
  metadata?: string | null;
  /** That call found no such key, which may have been deleted since, so a listing gave it. */
  isMetadataListed?: boolean;
  /** The download had no `expiration` header, and that may not mean "never". */
  lacksHeader?: boolean;
  /** From a listing made for this try. `null` is a name that it does not hold. */
  listed?: KeyEntry | null;
  error?: KvError;
};

/** With fewer keys on a page, reading them singly spends less than listing it. */
export const MIN_KEYS_PER_LIST = 10;
/** One try starts no more requests once it holds this much. */
export const MAX_HELD_BYTES = 6 * 1024 * 1024;
/** A larger value is not downloaded a second time for the sake of its metadata. */
const MAX_TWICE_BYTES = 128 * 1024;
const SINGLES_AT_ONCE = 8;
const PAGES_PER_BOOKMARK = 3;

/** Counts bytes that have arrived, and says whether there is room for more. */
type Hold = (bytes: number) => boolean;

type Guide = { hold: Hold; areLate(keys: Parts[]): Parts[] };

/** Notes a failure that concerns only this key, and throws any that would fail the others too. */
const keepingError = (parts: Parts) => (error: unknown) => {
  if (!isPassingFault(error) && !isKind(error, 'invalid', 'rejected', 'too-large')) throw error;
  parts.error = toKvError(error);
};

export function createPartsFetcher(kv: Kv, namespace: Namespace, options: FetchOptions) {
  const { purpose, maxBytes = MAX_VALUE_BYTES, onProgress } = options;
  const { habits } = kv.store;
  const texts = createBulkTexts(kv, namespace);
  const mayList = purpose !== 'check' && !namespace.instant;
  const hasPath = ({ name }: Parts) => fitsInPath(namespace, name);
  const byPage = (keys: Parts[]) =>
    groupByPage(kv.store.bookmarks(namespace), keys, ({ name }) => name);

  /**
   * Listings give no sizes. A value that is too large to hold beside the others is read again
   * alone.
   */
  async function download(keys: Parts[], hold: Hold): Promise<void> {
    const oversized: Parts[] = [];
    const through = (queue: Parts[], atOnce: number, most: number) =>
      eachAtOnce(queue, atOnce, async (parts) => {
        const request = getValue(kv, namespace, parts.name, { maxBytes: most, onProgress });
        const got = await request.catch(keepingError(parts));
        if (got?.expiration) habits.expirationHeader = true;
        const isOversized = got?.bytes === null && most < maxBytes;
        if (!isOversized) Object.assign(parts, { download: got, downloadAt: kv.clock.now() });
        const goOn = isOversized ? oversized.push(parts) < atOnce : hold(got?.bytes?.length ?? 0);
        if (!goOn) queue.length = 0;
      });
    const atOnce = Math.min(keys.length, SINGLES_AT_ONCE);
    await through(
      [...keys],
      atOnce,
      Math.min(maxBytes, atOnce > 1 ? MAX_HELD_BYTES / atOnce : Infinity),
    );
    await through(oversized, 1, maxBytes);
  }

  /** Lists the pages that hold several of these keys. With `orEach`, the rest are listed singly. */
  async function list(keys: Parts[], { orEach }: { orEach: boolean }): Promise<void> {
    await eachAtOnce([...byPage(keys)], SINGLES_AT_ONCE, async ([mark, { items, last }]) => {
      if (mark && items.length > 1) {
        const bounds = { last, maxPages: PAGES_PER_BOOKMARK, now: kv.clock.now };
        const page = await listAgain(kv.store.listPage(kv, namespace), mark, bounds);
        for (const parts of items) {
          if (isCovered(page, parts.name)) parts.listed = page.entries.get(parts.name) ?? null;
        }
      }
      for (const parts of orEach ? items : []) {
        if (parts.listed === undefined) parts.listed = await lookUpEntry(kv, namespace, parts.name);
      }
    });
  }

  /** Asks for all the parts of one key at once, so that it takes one round trip. */
  async function fetchOne(parts: Parts, hold: Hold): Promise<void> {
    const { name, hint } = parts;
    const isSmall = ((hint && sizeOf(hint)) ?? 0) <= MAX_TWICE_BYTES;
    // Nothing else would tell that this key expires, on a server that sends no header.
    const wasNeverListed =
      purpose === 'write' &&
      habits.expirationHeader === undefined &&
      !kv.store.wasListed(namespace, name);
    await Promise.all([
      download([parts], hold),
      isSmall && texts.fill([parts], hold, 4 * MAX_TWICE_BYTES),
      mayList && wasNeverListed && hint !== null && list([parts], { orEach: true }),
    ]);
  }

  async function fetchMany(all: Parts[], { hold, areLate }: Guide): Promise<void> {
    // An exact reading starts with the values, and asks in bulk only for those that prove small.
    const startsInBulk = all.some(
      (parts) => !parts.exactly || parts.hint === null || !hasPath(parts),
    );
    const mayBeFast = habits.readsFast(namespace) && all.some(({ exactly }) => !exactly);
    if (startsInBulk) await texts.fill(all, hold);
    // Reading a fast batch singly would take longer than any look stays fresh.
    if (options.startsOver && mayBeFast && !habits.readsFast(namespace))
      throw new KvError('inexact');
    for (const parts of areLate(all)) parts.isLate = true;
    const keys = all.filter(({ isLate }) => !isLate);

    const intact = keys.filter(({ text, exactly }) => text && !exactly && looksIntact(text.text));
    const needsListing = purpose === 'write' && !habits.expirationInBulk;
    const serving = needsListing
      ? [...byPage(intact)].flatMap(([mark, { items }]) =>
          mark && mayList && items.length >= MIN_KEYS_PER_LIST ? items : [],
        )
      : intact.filter(
          ({ hint, text }) =>
            habits.expirationInBulk ||
            (hint?.expiration !== undefined && matchesMetadata(hint, text!)),
        );
    for (const parts of serving) parts.textServes = true;

    const singles = keys.filter((parts) => {
      const isAbsentStill = parts.text === null && parts.hint === null;
      const isDue = parts.asked ?? !startsInBulk;
      return isDue && hasPath(parts) && !parts.textServes && !isAbsentStill;
    });
    await Promise.all([
      download(singles, hold),
      needsListing && list(serving, { orEach: false }),
      texts.check(serving, { sample: purpose === 'write' }),
    ]);
    for (const parts of serving) parts.textServes = texts.isTrusted(parts.text!.text);

    const isSmall = ({ download }: Parts) =>
      (download?.bytes?.length ?? Infinity) <= MAX_TWICE_BYTES;
    await texts.fill(
      singles.filter((parts) => !parts.asked && isSmall(parts)),
      () => true,
    );
  }

  async function addMetadata(parts: Parts): Promise<void> {
    const { name, download, text } = parts;
    parts.agrees = !!download?.bytes && !!text && isTextOf(download.bytes, text.text);
    if (parts.agrees) return;
    parts.metadata = await getMetadata(kv, namespace, name);
    if (parts.metadata === undefined && mayList) {
      parts.metadata = (await lookUpEntry(kv, namespace, name))?.metadata;
      parts.isMetadataListed = true;
    }
  }

  /** No header means no expiration, unless a listing said otherwise of this key or of another. */
  async function addExpirations(keys: Parts[]): Promise<void> {
    const bare = keys.filter(({ download }) => download?.expiration === null);
    const isSuspect = ({ name, hint }: Parts) =>
      !!(hint?.expiration ?? kv.store.loadedEntry(namespace, name)?.expiration);
    if (bare.length === 0 || namespace.instant) return;
    if (purpose === 'write' || bare.some(isSuspect)) {
      await habits.learnAboutHeader(kv, keys);
    }
    const { expirationHeader: isSent } = habits;
    for (const parts of bare) {
      parts.lacksHeader =
        isSent === undefined ? isSuspect(parts) || !!parts.listed?.expiration : !isSent;
    }
    const unlisted = bare.filter(({ lacksHeader, listed }) => lacksHeader && listed === undefined);
    if (mayList) await list(unlisted, { orEach: true });

    // One key that expires without the header puts the others of this try in doubt too.
    if (isSent === undefined && bare.some(({ listed }) => listed?.expiration)) {
      habits.expirationHeader ??= false;
      await addExpirations(keys);
    }
  }

  return {
    /** Fills in the parts of `keys`. Where enough is held, some are left without any. */
    async fetch(keys: Parts[], guide: Guide): Promise<void> {
      const [only] = keys.length === 1 ? keys : [];
      const learning =
        only &&
        purpose === 'write' &&
        only.hint?.expiration === null &&
        inBackground(habits.learnAboutHeader(kv, keys));
      await (only && hasPath(only) ? fetchOne(only, guide.hold) : fetchMany(keys, guide));
      const downloaded = keys.filter(({ download }) => download);
      await eachAtOnce([...downloaded], SINGLES_AT_ONCE, (parts) =>
        addMetadata(parts).catch(keepingError(parts)),
      );
      await learning;
      await addExpirations(downloaded);
    },
  };
}

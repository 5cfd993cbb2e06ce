// Joins the parts of one try into Cloudflare's answer, or asks for another try. A record is never
// put together from parts that may be of different versions. A part belongs to the value if it came
// with it, or was the same before the value was read and after.

import { fitsInPath, NO_PATH } from '../cloudflare/paths';
import type { BulkText, Download } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { toEntry, toStoredValue, type KeyRecord } from '../model/key-record';
import { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { matches, matchesMetadata, matchesValue, wasRead, type Version } from '../model/version';
import { looksIntact } from './bulk-texts';
import type { FetchOptions, Parts } from './fetch-parts';
import type { Kv } from './store';
import {
  UNKNOWN_EXPIRATION,
  type ExpirationSource,
  type LagCheck,
  type Pending,
} from './weigh-answer';

/** `record` is Cloudflare's answer, and `null` no such key. No part of it arrived before `at`. */
export type Answer = LagCheck & {
  kind: 'read';
  record: KeyRecord | null;
  at: number;
  /** No reply gave the expiration, so it is the one last seen. Nothing is written from that. */
  assumesExpiration?: boolean;
  /** How far the app's writes had come when it was weighed against them. */
  moment?: number;
  /** The record's value as it was downloaded, which spares a screen encoding it again. */
  bytes?: Uint8Array;
};

export type Reading =
  | Answer
  /** Past `maxBytes`. `size` is what the server declared, if it did. */
  | { kind: 'large'; entry: KeyEntry; size: number | null }
  | { kind: 'failed'; error: KvError };

/** The key must be read again. `hint` is what this try has shown of it. */
export type Again = { kind: 'again'; hint?: Version; exactly: boolean };

/** `undefined` is a key that was left unread. */
export type Conclusion = Reading | Again | undefined;

const NOT_LISTED_YET =
  'Cloudflare does not list this version of the key yet. Try again in a minute.';

const AGAIN_EXACTLY: Again = { kind: 'again', exactly: true };

export const failed = (...error: ConstructorParameters<typeof KvError>): Reading => ({
  kind: 'failed',
  error: new KvError(...error),
});

const fromTextAndHint = (parts: Parts) =>
  parts.text ? joinText(parts, parts.text, { isComplete: false, listsAfresh: false }) : null;

/** When the record arrived. A bulk read's text does not count if the download differed from it. */
const arrivalOf = ({ textAt = Infinity, downloadAt = Infinity, agrees }: Parts) =>
  agrees || downloadAt === Infinity ? Math.min(textAt, downloadAt) : downloadAt;

/** Whether a change would start from the app's own write, and not from the answer. */
const startsFromOwnWrite = (pending: Pending | null) =>
  pending !== null &&
  (pending.written ? pending.written.expiration !== UNKNOWN_EXPIRATION : pending.why !== 'unsure');

/** The keys whose bulk read is from before a write of the app's that Cloudflare has confirmed. */
export function findLate(kv: Kv, namespace: Namespace, keys: Parts[], askedAt: number): Parts[] {
  const { pending } = kv.store;
  const ownWrites = pending.unlistedIn(namespace.id, askedAt);
  if (ownWrites.isEmpty) return [];
  const judge = pending.judgeIn(namespace.id);
  return keys.filter((parts) => {
    const { name, text } = parts;
    const isUsable = text === null || (text !== undefined && looksIntact(text.text));
    const own = isUsable ? ownWrites.get(name) : undefined;
    if (!own || own.lost) return false;
    const record = fromTextAndHint(parts)?.record ?? null;
    if (matches(own.after, record && { ...record, expiration: undefined })) return false;
    return judge(name, record, { at: askedAt, expirationFrom: 'hint' }).pending !== null;
  });
}

type Try = Pick<FetchOptions, 'purpose'> & { askedAt: number; isRepeat: boolean };

/** Returns the function that concludes each key of one try. */
export function createConcluder(kv: Kv, namespace: Namespace, { purpose, askedAt, isRepeat }: Try) {
  const { habits, pending } = kv.store;
  const judge = pending.judgeIn(namespace.id);
  const ownWrites = pending.unlistedIn(namespace.id, askedAt);
  const forWrite = purpose === 'write';

  function answer(parts: Parts, joined: Joined | null): Answer {
    const { record = null, fit, expirationFrom = 'value' } = joined ?? {};
    const isUnknown = record && forWrite && fit === 'unlisted';
    const judged = isUnknown ? { ...record, expiration: UNKNOWN_EXPIRATION } : record;
    return {
      kind: 'read',
      record,
      at: arrivalOf(parts),
      assumesExpiration: expirationFrom === 'hint',
      moment: pending.moment(),
      ...judge(parts.name, judged, { at: askedAt, expirationFrom }),
    };
  }

  /** A listing can show the app's write while reads still give a value that the write raced. */
  function mayHaveOwnExpiration({ record, expirationFrom }: Joined): boolean {
    const own = expirationFrom === 'listing' ? ownWrites.get(record.name) : undefined;
    if (!own?.after || own.hasShown) return false;
    return matches(entryPart(own.after), record) && !matchesValue(own.after, record);
  }

  /** Parts that may be of different versions can be shown, but no write or file may use them. */
  function ifWhole(parts: Parts, joined: Joined): Conclusion {
    const { record, fit } = joined;
    const exactly = !!parts.download;
    if (fit === 'changed') return { kind: 'again', hint: entryPart(record), exactly };
    const reading = answer(parts, joined);
    if (!forWrite || startsFromOwnWrite(reading.pending)) return reading;
    if (fit === 'whole' && !mayHaveOwnExpiration(joined)) return reading;
    return exactly ? failed('changing', NOT_LISTED_YET) : AGAIN_EXACTLY;
  }

  /** A plan's listing gives the app's own write without its value, which is known here. */
  function sentWith({ name, hint }: Parts): Version | undefined {
    if (!hint?.sent) return undefined;
    return wasRead(hint) ? hint : (pending.lastWrite(namespace.id, name)?.after ?? undefined);
  }

  const againExactly = ({ hint }: Parts): Again => ({ ...AGAIN_EXACTLY, hint: hint ?? undefined });

  function fromDownload(parts: Parts, download: NonNullable<Parts['download']>): Conclusion {
    const isPendingOrChanging =
      parts.text !== undefined ||
      !!parts.isMetadataListed ||
      ownWrites.get(parts.name) !== undefined;
    const joined = joinDownload(parts, download, {
      hintMayLead: !isRepeat && isPendingOrChanging,
      sent: sentWith(parts),
    });
    if (!joined) return againExactly(parts);
    if (!download.bytes)
      return { kind: 'large', entry: toEntry(joined.record), size: download.size };

    const reading = ifWhole(parts, joined);
    if (reading?.kind === 'read' && !forWrite) reading.bytes = download.bytes;
    return reading;
  }

  /** Someone else's value is not shown with the expiration that the app sent with its own. */
  function fromText(parts: Parts, joined: Joined): Conclusion {
    const reading = ifWhole(parts, joined);
    const isAssumed = reading?.kind === 'read' && reading.assumesExpiration && !reading.pending;
    const sent = isAssumed && purpose === 'show' ? sentWith(parts) : undefined;
    return sent && !matchesValue(sent, joined.record) ? againExactly(parts) : reading;
  }

  /** Such a name can be read only in bulk, which is not exact. */
  function withoutPath(parts: Parts): Conclusion {
    const { text, asked } = parts;
    if (text === null) return answer(parts, null);
    if (!text || forWrite || !looksIntact(text.text)) {
      return asked ? failed('invalid', NO_PATH) : undefined;
    }
    const isComplete = habits.expirationInBulk;
    return answer(parts, joinText(parts, text, { isComplete, listsAfresh: false }));
  }

  return function conclude(parts: Parts): Conclusion {
    const { name, hint, text, download, error, textServes } = parts;
    if (error) return { kind: 'failed', error };
    if (download === null) return answer(parts, null);
    if (download) return fromDownload(parts, download);
    if (parts.isLate) {
      const late = answer(parts, fromTextAndHint(parts));
      return late.pending ? late : againExactly(parts);
    }
    if (text && textServes) {
      const isComplete = habits.expirationInBulk;
      return fromText(parts, joinText(parts, text, { isComplete, listsAfresh: forWrite }));
    }
    if (!fitsInPath(namespace, name)) return withoutPath(parts);
    if (text === null && hint === null) return answer(parts, null);
    return textServes === undefined ? undefined : againExactly(parts);
  };
}

export type Joined = {
  record: KeyRecord;
  /**
   * - `whole`: the parts are of one version.
   * - `changed`: they may not be. Another try will tell, with these as its hint.
   * - `unlisted`: only a listing can give the expiration, and it does not show this version.
   */
  fit: 'whole' | 'changed' | 'unlisted';
  expirationFrom: ExpirationSource;
};

const entryPart = ({ expiration, metadata, sent }: Version): Version => ({
  expiration,
  metadata,
  sent,
});

/** A record from a bulk read. With `listsAfresh`, its expiration must come from a new listing. */
function joinText(
  { name, hint, listed }: Parts,
  { text: value, metadata, expiration }: BulkText,
  { isComplete, listsAfresh }: { isComplete: boolean; listsAfresh: boolean },
): Joined {
  const entry = listsAfresh ? listed : hint;
  const record: KeyRecord = {
    name,
    value,
    base64: false,
    metadata,
    expiration: isComplete ? expiration : (entry?.expiration ?? null),
    fast: true,
  };
  if (isComplete) return { record, fit: 'whole', expirationFrom: 'value' };
  const isListed = entry && matchesMetadata(entry, record);
  const isSteady = hint && matches(entryPart(hint), record);
  const fit = isListed ? (isSteady ? 'whole' : 'changed') : 'unlisted';
  return { record, fit, expirationFrom: listsAfresh && isListed ? 'listing' : 'hint' };
}

/**
 * A record from a single read, or `null` if its metadata could not be found.
 * `hintMayLead` says that the hint may be newer than the value, as a listing can be. `sent` is
 * the app's write that the hint stands for, if it does.
 */
function joinDownload(
  { name, hint, listed, text, agrees, lacksHeader = false, ...parts }: Parts,
  { bytes, expiration }: Download,
  { hintMayLead, sent }: { hintMayLead: boolean; sent: Version | undefined },
): Joined | null {
  const metadata = agrees ? text?.metadata : parts.metadata;
  if (metadata === undefined) return null;
  const entry = listed && matchesMetadata(listed, { metadata }) ? listed : null;
  const stored = toStoredValue(bytes ?? new Uint8Array());
  // What the app sent with another value says nothing of this one.
  const lastSeen = sent && !matchesValue(sent, stored) ? null : hint;
  const record: KeyRecord = {
    name,
    ...stored,
    metadata,
    expiration: lacksHeader ? ((entry ?? lastSeen)?.expiration ?? null) : expiration,
  };

  const isTied = agrees
    ? !hint || matches(entryPart(hint), record)
    : hint?.metadata !== undefined &&
      matches(entryPart(hint), record) &&
      (!hintMayLead || (wasRead(hint) && matchesValue(hint, record)));
  const listedFrom = entry ? 'listing' : 'hint';
  const fit = !isTied ? 'changed' : lacksHeader && !entry ? 'unlisted' : 'whole';
  return { record, fit, expirationFrom: lacksHeader ? listedFrom : 'value' };
}

// A listing can trail the app's own writes by a minute. It has no values, so it cannot always tell
// that from someone else's write. This file says what a screen and a plan then take it to hold.

import type { KeyEntry } from '../model/key-entry';
import { toEntry, type KeyRecord } from '../model/key-record';
import { matches, matchesMetadata } from '../model/version';
import type { OwnWrite } from './pending-writes';
import type { Answer } from './readings';
import { bestKnown } from './weigh-answer';

/** A key as a plan lists it. One that is `inDoubt` must be read, since its entry may be wrong. */
export type ListedKey = KeyEntry & Pick<KeyRecord, 'sent'> & { inDoubt?: true };

/** Which state a listed entry is of. It is `unknown` where the app never read what it replaced. */
function stateOf(listed: KeyEntry, { after, replaced }: OwnWrite) {
  const fits = matches(after, listed);
  // Metadata that fits the write only when rounded may as well be what the write replaced.
  if (fits && matchesMetadata({ metadata: after?.metadata }, listed)) return 'written';
  if (replaced === undefined) return 'unknown';
  if (matches(replaced, listed)) return 'replaced';
  return fits ? 'written' : 'other';
}

export const ownEntryForScreen = (after: KeyEntry): KeyEntry => ({
  ...toEntry(after),
  pending: 'written',
});

/** A screen marks every disagreement, and shows the write only where the listing is surely late. */
export function entryForScreen(listed: KeyEntry, own: OwnWrite | undefined): KeyEntry {
  const state = own && stateOf(listed, own);
  if (!own || state === 'written') return listed;
  if (!own.after) return { ...listed, pending: 'deleted' };
  return ownEntryForScreen(state === 'replaced' ? own.after : listed);
}

export const ownEntryForPlan = ({ after }: OwnWrite): ListedKey[] =>
  after ? [{ ...toEntry(after), sent: after.sent, inDoubt: true }] : [];

/** A plan reads every disagreement, and expects the write wherever the listing may be late. */
export function entryForPlan(listed: KeyEntry, own?: OwnWrite & { lost: boolean }): ListedKey {
  const state = own && stateOf(listed, own);
  if (!own || state === 'written') return listed;
  const [written] = state === 'other' || own.lost ? [] : ownEntryForPlan(own);
  return written ?? { ...listed, inDoubt: true };
}

export const isSameEntry = (a: KeyEntry | null, b: KeyEntry | null) =>
  a?.expiration === b?.expiration && a?.metadata === b?.metadata && a?.pending === b?.pending;

/**
 * Whether the write and what it replaced may look the same in a listing, but for their expiration.
 */
const mayDifferOnlyInExpiration = ({ after, replaced }: OwnWrite) =>
  after !== null && replaced !== null && matchesMetadata(after, replaced ?? {});

/**
 * What a listing should say of a key that has just been read. `own` is the app's last write of it.
 */
export function entryAfter(
  answer: Answer,
  listed: KeyEntry | null,
  own?: OwnWrite,
): KeyEntry | null {
  const { pending, assumesExpiration } = answer;
  const record = bestKnown(answer) ?? (pending?.why === 'unsure' ? pending.written : null);
  const answered =
    answer.record && assumesExpiration
      ? { ...answer.record, expiration: undefined }
      : answer.record;
  if (pending && (pending.why !== 'unconfirmed' || !matches(record, answered))) {
    // A listed name may have been put back, and a listed expiration may be someone else's change.
    const showsWrite = assumesExpiration && matches(pending.written, answered);
    const staysAsListed = !record || (showsWrite && listed && matchesMetadata(record, listed));
    const entry = staysAsListed ? listed : record;
    return entry && { ...toEntry(entry), pending: pending.written ? 'written' : 'deleted' };
  }
  if (!record || !assumesExpiration) return record && toEntry(record);

  // The read gave no expiration, so it confirms the entry only where the metadata tells them apart.
  return listed && matches(listed, record) && own && !mayDifferOnlyInExpiration(own)
    ? toEntry(listed)
    : listed;
}

import type { KeyEntry } from '../model/key-entry';
import { toEntry } from '../model/key-record';
import { matches, matchesMetadata } from '../model/version';
import type { OwnWrite } from './pending-writes';
import { bestKnown } from './reader';
import type { Answer } from './readings';

export const isSameEntry = (a: KeyEntry | null, b: KeyEntry | null) =>
  a?.expiration === b?.expiration && a?.metadata === b?.metadata && a?.pending === b?.pending;

/** Whether its expiration may be all by which a listing tells the write from what it replaced. */
const mayDifferOnlyInExpiration = ({ after, replaced }: OwnWrite) =>
  after !== null && replaced !== null && matchesMetadata(after, replaced ?? {});

/** What a listing should say of a key that has just been read. `own` is the app's last write of it. */
export function entryAfter(
  answer: Answer,
  listed: KeyEntry | null,
  own?: OwnWrite,
): KeyEntry | null {
  const { pending, assumesExpiration } = answer;
  const record = bestKnown(answer) ?? (pending?.why === 'unsure' ? pending.written : null);
  const isOtherValue = !matches(
    record,
    answer.record && { ...answer.record, expiration: undefined },
  );
  if (pending && (pending.why !== 'unconfirmed' || isOtherValue)) {
    // A name that Cloudflare still lists and answers for may have been put back, so it stays.
    const entry = record ?? listed;
    return entry && { ...toEntry(entry), pending: pending.written ? 'written' : 'deleted' };
  }
  if (!record || !assumesExpiration) return record && toEntry(record);

  // Such a reading can bear an entry out, but not on a point where only its expiration is in doubt.
  return listed && matches(listed, record) && own && !mayDifferOnlyInExpiration(own)
    ? toEntry(listed)
    : listed;
}

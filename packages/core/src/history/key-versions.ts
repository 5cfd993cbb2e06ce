// One key's History: the records that the app wrote or replaced there, and the plan that restores
// one.

import type { JournalEntry } from '../changes/journal';
import type { KeyPlan } from '../changes/plan';
import { note } from '../changes/planners/define-plan';
import { planWrite, readPlace, type KeyAddress } from '../changes/planners/plan-key';
import { valueBytes, type KeyRecord } from '../model/key-record';
import { expiryProblem } from '../model/limits';
import { hasValue, matches, type Version } from '../model/version';
import { FAST_READER_LOSS } from '../store/reader';
import type { Kv } from '../store/store';

/** A journal's entry, with when it was written. One that `isUnsure` may never have been applied. */
export type KeptEntry = JournalEntry & { changeId: string; at: number; isUnsure: boolean };

export type KeyVersion = Pick<KeptEntry, 'changeId' | 'at' | 'isUnsure'> & {
  /** `written` by the app at that time, or found there and `replaced` by it then. */
  how: 'written' | 'replaced';
  /** `null` for a delete. Of what a bulk run wrote, only the size and the digest are known. */
  version: Version | null;
  /** Set where it is known whole, and so can be shown and restored. */
  record: KeyRecord | null;
};

/** Newest first. A record that the app wrote and then replaced is listed once. */
export function versionsOf(entries: readonly KeptEntry[]): KeyVersion[] {
  const versions: KeyVersion[] = [];
  for (const { before, after, changeId, at, isUnsure } of [...entries].sort(
    (a, b) => a.at - b.at,
  )) {
    const last = versions.at(-1);
    if (last && matches(last.version, before)) {
      Object.assign(last, { record: last.record ?? before, isUnsure: false });
    } else if (before) {
      versions.push({
        changeId,
        at,
        isUnsure: false,
        how: 'replaced',
        version: before,
        record: before,
      });
    }
    const record = after && hasValue(after) ? after : null;
    versions.push({ changeId, at, isUnsure, how: 'written', version: after, record });
  }
  return versions.reverse();
}

const HAS_EXPIRED = note('The expiration that this value had is past, so it is not restored.');
const KEPT_FAST = note(`This value was kept by the fast reader, so ${FAST_READER_LOSS}.`);

/** Writes an earlier record over whatever the key holds now. */
export async function planRestore(kv: Kv, key: KeyAddress, record: KeyRecord): Promise<KeyPlan> {
  const { expiration, metadata } = record;
  const hasExpired = expiryProblem({ expiration }, kv.serverNow()) !== null;
  const plan = await planWrite(kv, {
    ...key,
    basis: (await readPlace(kv, key)).expects,
    value: valueBytes(record),
    metadata,
    expiry: hasExpired ? undefined : { expiration },
  });
  const notes = [...(hasExpired ? [HAS_EXPIRED] : []), ...(record.fast ? [KEPT_FAST] : [])];
  return { ...plan, warnings: [...plan.warnings, ...notes] };
}

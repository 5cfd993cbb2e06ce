// Whether Cloudflare's answer for one key may be from before the app's last write of it.

import type { KeyRecord } from '../model/key-record';
import { matches, matchesExpiration, type Version } from '../model/version';

/** Why an answer may not be what the key holds, and until when at the latest. */
export type Pending = {
  /**
   * - `lagging`: the answer is what the app's write replaced.
   * - `unsure`: it is not the app's write, and what that replaced was never read.
   * - `unconfirmed`: the write's reply was lost, and the answer is not that write.
   */
  why: 'lagging' | 'unsure' | 'unconfirmed';
  /** The last write that Cloudflare confirmed, or the answer if that is all there is. */
  written: KeyRecord | null;
  until: number;
};

/**
 * `likeReplaced`: the answer equals what the app replaced a moment ago. It is lag or a rollback.
 */
export type LagCheck = { pending: Pending | null; likeReplaced: boolean };

/** An answer's expiration came with its value, from a listing, or from what was last seen. */
export type ExpirationSource = 'value' | 'listing' | 'hint';

/** `at` is when an answer was asked for. */
export type Asked = {
  at: number;
  expirationFrom: ExpirationSource;
  /** The answer is only a part of the record, so a write that it seems to show stays pending. */
  settlesNothing?: boolean;
};

/** A write of the app's. `replaced` is left out where the key was not read first. */
type Write = {
  after: KeyRecord | null;
  replaced: KeyRecord | null | undefined;
  lost: boolean;
  until: number;
  /** When a read first showed it. One that was asked for before then may still miss it. */
  shownAt: number | undefined;
};

/** No key has it, so a record with it is never taken for the app's own write. */
export const UNKNOWN_EXPIRATION = -1;

export const NO_LAG: LagCheck = { pending: null, likeReplaced: false };

/** What the key held before the last of these writes, as far as the app knows. */
function statesBefore(writes: Write[], latest: Write): Write['replaced'][] {
  // A lost write that was sent again is one write, whichever of the two has landed.
  const isLatest = (write: Write) =>
    write === latest || (write.lost && latest.lost && matches(write.after, latest.after));
  return writes.flatMap((write) =>
    isLatest(write) ? [write.replaced] : [write.replaced, write.after],
  );
}

/**
 * `history` has the oldest write first. `isShown` says that the answer proves the last to be there.
 */
export function weighAnswer(
  history: Write[],
  answer: KeyRecord | null,
  { at, expirationFrom }: Asked,
  serverNow: number,
): LagCheck & { isShown?: boolean } {
  const latest = history.at(-1)!;
  const { after, replaced, lost, until } = latest;
  const recent = history.filter((write) => at < write.until);
  const open = recent.filter(({ shownAt = Infinity }) => at < shownAt);
  // The look before the latest write may have missed one that has shown since.
  const lastShown = recent.findLast((write) => write !== latest && !open.includes(write));
  const earlier = [
    ...statesBefore(open, latest),
    ...(lastShown && open.length > 0 ? [lastShown.after] : []),
  ];

  /** A late answer has no such key where what was replaced has expired since. */
  const wasHeld = (version: Version | null) =>
    earlier.some((state) => {
      const hasExpired = (state?.expiration ?? Infinity) * 1000 <= serverNow;
      return state !== undefined && (matches(state, version) || (hasExpired && !version));
    });
  // A listing lags by itself, so the expiration that it gave tells no version from another.
  const isListed = answer !== null && expirationFrom !== 'value';
  const seen: Version | null = isListed ? { ...answer, expiration: undefined } : answer;
  const isEarlier = wasHeld(seen);
  const pending = (why: Pending['why'], written: KeyRecord | null): LagCheck => ({
    pending: { why, written, until },
    likeReplaced: false,
  });

  if (matches(after, answer)) {
    // Where an earlier state fits as well, a lost write may not have landed, and one that fits only
    // roughly may be yet to show. After an undo, its predecessor may be still to come.
    const fitsRoughly =
      after && (!!after.sent?.slack || !matches({ ...after, sent: undefined }, answer));
    const isInDoubt = (lost || fitsRoughly) && wasHeld(expirationFrom === 'hint' ? seen : answer);
    // Over a key that was never read, the write may have changed only what the listing gave.
    const mayBeEarlier = isEarlier || (isListed && earlier.includes(undefined));
    if (!isInDoubt) return { ...NO_LAG, isShown: !mayBeEarlier };
  }

  const listingLags = (write: Write) =>
    isListed && matches(write.after, seen) && !matches(write.after, answer);
  if (!open.includes(latest) && !(recent.includes(latest) && listingLags(latest))) {
    const didWrite = !lost || latest.shownAt !== undefined;
    const likeReplaced = didWrite && replaced !== undefined && matches(replaced, answer);
    return { pending: null, likeReplaced };
  }
  if (lost) {
    const confirmed = recent.findLast((write) => !write.lost);
    const lags = confirmed && ((isEarlier && open.includes(confirmed)) || listingLags(confirmed));
    if (lags) return pending('unconfirmed', confirmed.after);
    // A listing can also run ahead. It then lends the lost write's expiration to the value before
    // it, or has none to give.
    const isOldValue = replaced && matches(replaced, seen) && !matches(replaced, answer);
    const listingLeads =
      isOldValue &&
      (answer!.expiration === UNKNOWN_EXPIRATION || (after && matchesExpiration(after, answer!)));
    return pending('unconfirmed', listingLeads ? replaced : answer);
  }
  if (listingLags(latest) && expirationFrom === 'listing') {
    // An expiration that the app never saw on this key may be someone else's change.
    const wasSeen = statesBefore(recent, latest).some((it) => it && matchesExpiration(it, answer!));
    return pending(wasSeen ? 'lagging' : 'unsure', after);
  }
  if (isEarlier || listingLags(latest)) return pending('lagging', after);
  return earlier.includes(undefined) ? pending('unsure', after) : NO_LAG;
}

/** The record that a key is taken to hold: the answer, unless that is known to be late. */
export const bestKnown = ({ record, pending }: LagCheck & { record: KeyRecord | null }) =>
  pending && pending.why !== 'unsure' ? pending.written : record;

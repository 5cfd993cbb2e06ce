// All that the judge lets pass, and why. Everything else in this folder is strict.

import { isFromTtl, withoutMark } from '../data';
import { SOMEONE_ELSE } from '../history';
import { LONGEST_DELAY_MS } from '../mischief';

/** KV has no conditional write. These are how old a look may be when its write leaves. */
export const LOOK_MS = { record: 10_000, free: 60_000 };
/** For so long after its reply, or after it was given up on, a write of the app's is pending. */
const PENDING_MS = 60_000;
/** The server counts a TTL from when the write arrives, which the app knows only this closely. */
const TTL_SLACK_SECONDS = (2 * LONGEST_DELAY_MS) / 1000;

/** Only what the app set by TTL has slack. A bulk run, which waits for the truth, gets none. */
export const sameExpiration = (a, b) =>
  a.expiration === b.expiration ||
  (isFromTtl(a) && Math.abs(a.expiration - b.expiration) <= TTL_SLACK_SECONDS);

export const sameEntry = (a, b) =>
  a && b ? a.metadata === b.metadata && sameExpiration(a, b) : a === b;

/** The fast reader cannot see a leading byte-order mark. */
export function same(a, b, { isFast = false } = {}) {
  if (!a || !b || !sameEntry(a, b)) return a === b;
  return a.value === b.value || (!!isFast && withoutMark(a.value) === withoutMark(b.value));
}

export function createSight({ standIn, clock, changes }) {
  const { readLagMs, listLagMs, expirationHeader } = standIn.switches;
  const lagMs = Math.max(readLagMs, listLagMs);
  const journeyMs = standIn.latency.perRequestMs;

  /** Whether someone else wrote so shortly before this version that its look may have missed that. */
  const wasRaced = (versions, index) =>
    versions
      .slice(0, index)
      .some(
        ({ at, by }) =>
          (by === SOMEONE_ELSE || by?.isAnswered === false) &&
          at >= versions[index].by.sentAt - LOOK_MS.free - journeyMs - lagMs,
      );

  const comesWithoutHeader = (state) => !expirationHeader || state.expiration === null;

  /**
   * No call gives a whole record, and listings and reads lag separately. So while a write of
   * someone else's is within the window, a reading may join parts of the versions around it:
   * - a listed expiration, where the reply had none and the metadata is the same;
   * - later metadata, where an earlier version or a listing that runs ahead had that too.
   */
  function mixes({ versions }, version, inWindow, isFast) {
    const { state, by } = version;
    const index = versions.indexOf(version);
    const isListed = isFast || comesWithoutHeader(state);
    const wasSeen = (metadata) =>
      readLagMs > listLagMs ||
      versions.slice(0, index).some((it) => it.state?.metadata === metadata);
    return inWindow.flatMap((other) => {
      const isLater = versions.indexOf(other) > index;
      if (!other.state || other === version || (isLater ? other.by : by) !== SOMEONE_ELSE)
        return [];
      const { expiration, metadata } = other.state;
      if (metadata === state.metadata) return isListed ? { ...state, expiration } : [];
      return isLater && wasSeen(metadata) ? { ...state, metadata } : [];
    });
  }

  /**
   * The states that Cloudflare could have answered with from `since` on: a key that changed and
   * changed back looks unchanged. Lag excuses nothing that was replaced by a write which the app
   * `knows` of, unless that write was itself raced.
   */
  function visible(key, since, options: any = {}) {
    const { isFast = false } = options;
    const { knows = (request) => request.isAnswered && request.endedAt <= since } = options;
    const { versions } = key;
    const first = versions.findLastIndex(
      ({ by }, index) => by?.change !== undefined && knows(by) && !wasRaced(versions, index),
    );
    const inWindow = versions.filter(
      (_, index) => (versions[index + 1]?.at ?? Infinity) >= since - lagMs,
    );
    return inWindow.flatMap((version) => {
      const { state } = version;
      const expiresAt = (state?.expiration ?? Infinity) * 1000;
      if (versions.indexOf(version) < first) return [];
      if (!state || expiresAt < since) return [null];
      const states = [state, ...mixes(key, version, inWindow, isFast)];
      return expiresAt > clock.now() ? states : [...states, null];
    });
  }

  /** A lost write counts as made once its key is seen to hold it, whoever put that there. */
  const takenForOwn = (key, since) =>
    changes.flatMap(({ requests, run, rowOf, confirmedAt }) => {
      const row = rowOf?.get(key);
      const isLost = requests.some((it) => !it.isAnswered && since <= pendingUntil(it));
      const isUnwritten = () => !key.versions.some(({ by }) => requests.includes(by));
      const isTaken =
        row && isLost && (run.outcome(row.index) === 'done' || row.effect.moves) && isUnwritten();
      return isTaken ? visible(key, confirmedAt) : [];
    });

  return {
    lagMs,
    journeyMs,
    visible,
    wasRaced,

    /**
     * A value without the header says nothing of its expiration, and a screen may have no listing
     * to ask. It then shows the one that it last saw. Nothing is written from that.
     */
    asLastSeen: (state, shown) =>
      state && shown && comesWithoutHeader(state)
        ? { ...state, expiration: shown.expiration }
        : state,

    hasVaried(key, since) {
      const [first, ...others] = visible(key, since);
      return others.some((state) => !same(state, first));
    },

    /** The app's own writes that may be pending from `since` on. A rollback of one looks like lag. */
    pending: (key, since) =>
      key.versions
        .filter(({ by }) => by?.change && since <= pendingUntil(by))
        .map(({ state }) => state)
        .concat(takenForOwn(key, since)),
  };
}

/** A write whose reply was lost may have been on its way still, and be seen only a minute later. */
const pendingUntil = ({ endedAt, isAnswered }) =>
  endedAt + PENDING_MS + (isAnswered ? 0 : PENDING_MS + LONGEST_DELAY_MS);

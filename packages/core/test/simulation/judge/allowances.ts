// All that the judge lets pass, and why. Each is something that no client of KV could see.

import { isFromTtl, withoutMark } from '../data';
import { SOMEONE_ELSE } from '../history';
import { LONGEST_DELAY_MS } from '../mischief';

/** KV has no conditional write. These are how old a look may be when its write leaves. */
export const LOOK_MS = { record: 10_000, free: 60_000 };
const PENDING_MS = 60_000;
/** The server counts a TTL from when the write arrives, which the app knows only this closely. */
const TTL_SLACK_SECONDS = (2 * LONGEST_DELAY_MS) / 1000;

/** Only what the app set by TTL has slack, and none where a bulk run writes it anew. */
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

/** Nothing is known of a key that the user chose to replace by its name, unread. */
export const isByName = (
  { choices },
  { before, effect: { moves, set, rewrite, keeps, demands } },
) =>
  choices.withoutReading &&
  !!before &&
  before.line === undefined &&
  !(moves || set || rewrite || keeps || demands);

/** A write whose reply was lost may be on its way still, and show only a minute after that. */
const pendingUntil = ({ endedAt, isAnswered }) =>
  endedAt + PENDING_MS + (isAnswered ? 0 : LONGEST_DELAY_MS + PENDING_MS);

export function createSight({ standIn, clock, changes }) {
  const { readLagMs, listLagMs, expirationHeader } = standIn.switches;
  const lagMs = Math.max(readLagMs, listLagMs);
  const journeyMs = standIn.latency.perRequestMs;
  const comesWithoutHeader = (state) => !expirationHeader || state.expiration === null;

  /** Whether a write that the app knows nothing of came too shortly before this one to be seen. */
  function wasRaced(versions, index) {
    const since = versions[index].by.sentAt - LOOK_MS.free - journeyMs - lagMs;
    const isUnknown = (by) => by === SOMEONE_ELSE || by?.isAnswered === false;
    return versions.slice(0, index).some(({ at, by }) => at >= since && isUnknown(by));
  }

  /**
   * No call gives a whole record, and listings and reads lag separately. So while a write of
   * someone else's is within the window, a reading may join parts of the versions around it:
   * - a listed expiration, where the reply had none and the metadata is the same;
   * - later metadata, where an earlier version or a listing that runs ahead had that too.
   */
  function mixes(versions, index, oldest, isFast) {
    const { state, by } = versions[index];
    const wasSeen = (metadata) =>
      readLagMs > listLagMs ||
      versions.slice(0, index).some((it) => it.state?.metadata === metadata);
    return versions.flatMap((other, at) => {
      const laterWriter = at > index ? other.by : by;
      if (!other.state || at < oldest || at === index || laterWriter !== SOMEONE_ELSE) return [];
      const { expiration, metadata } = other.state;
      if (metadata !== state.metadata)
        return at > index && wasSeen(metadata) ? { ...state, metadata } : [];
      return isFast || comesWithoutHeader(state) ? { ...state, expiration } : [];
    });
  }

  /**
   * The states that Cloudflare could have answered with from `since` on. A key that changed and
   * changed back looks unchanged. Lag excuses nothing that was replaced by a write which the app
   * `knows` of, unless that write was itself raced.
   */
  function visible({ versions }, since, options: any = {}) {
    const { isFast = false, knows = (it) => it.isAnswered && it.endedAt <= since } = options;
    const oldest = versions.findLastIndex(({ at }, index) => index === 0 || at < since - lagMs);
    const lastKnown = versions.findLastIndex(
      ({ by }, index) => by?.change && knows(by) && !wasRaced(versions, index),
    );
    return versions.flatMap(({ state }, index) => {
      if (index < Math.max(oldest, lastKnown)) return [];
      const expiresAt = (state?.expiration ?? Infinity) * 1000;
      if (!state || expiresAt < since) return [null];
      const states = [state, ...mixes(versions, index, oldest, isFast)];
      return expiresAt > clock.now() ? states : [...states, null];
    });
  }

  /** A lost write counts as made once its key is seen to hold it, whoever put that there. */
  const takenForOwn = (key, since) =>
    changes.flatMap(({ requests, run, rowOf, confirmedAt }) => {
      const row = rowOf?.get(key);
      if (!row || !requests.some((it) => !it.isAnswered && since <= pendingUntil(it))) return [];
      const isTaken = run.outcome(row.index) === 'done' || row.effect.moves;
      const isWritten = key.versions.some(({ by }) => requests.includes(by));
      return isTaken && !isWritten ? visible(key, confirmedAt) : [];
    });

  /** The app's own writes that may be pending from `since` on. */
  function pending(key, since) {
    const own = key.versions.filter(({ by }) => by?.change && since <= pendingUntil(by));
    return [...own.map(({ state }) => state), ...takenForOwn(key, since)];
  }

  return {
    lagMs,
    journeyMs,
    visible,
    pending,
    /** As `visible`, with all that lag can bring back. */
    answerable: (key, since) => visible(key, since, { knows: () => false }),

    /**
     * After a delete by name, any answer may be lag or a key that someone has made again, whatever
     * the app has written since. A review may rest on it if it says so.
     */
    isForewarned: ({ forewarnedAt, askedAt }, { versions }) =>
      forewarnedAt !== undefined &&
      versions.some(
        ({ state, by }) =>
          !state && by?.change?.choices?.withoutReading && askedAt <= pendingUntil(by),
      ),

    /** While the app's write is pending, a rollback to what it replaced looks like lag. */
    looksLikeLag: ({ versions }, state) =>
      versions.some(
        (it, at) => same(it.state, state) && versions.slice(at + 1).some(({ by }) => by.change),
      ),

    /**
     * Nobody can tell that a lost write landed once it has been replaced or has expired, nor yet
     * while it is being settled and a write that raced it is showing.
     */
    isHidden({ versions }, version) {
      const { state, by } = version;
      const index = versions.indexOf(version);
      const hasExpired = (state?.expiration ?? Infinity) * 1000 <= clock.now();
      const isReplaced = versions.slice(index + 1).some((later) => later.by.change !== by.change);
      const isOvershadowed = by.change.run.state.progress.settling && wasRaced(versions, index);
      return !by.isAnswered && (isReplaced || hasExpired || isOvershadowed);
    },

    /**
     * A value without the header says nothing of its expiration, and a screen spends no listing
     * unasked. It may then show none, or another that the key has had. Nothing is written from that.
     */
    asLastSeen({ versions }, state, shown) {
      if (!state || !shown || !comesWithoutHeader(state)) return state;
      const hasHad =
        !shown.expiration || versions.some((it) => it.state && sameExpiration(it.state, shown));
      return hasHad ? { ...state, expiration: shown.expiration } : state;
    },
  };
}

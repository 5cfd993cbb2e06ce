// A screen shows what Cloudflare answered, no older than it says. Anything else has a mark.
// `isSettled` says that nothing has been written for minutes, and the screen has just been reloaded.

import { stateOf } from '../data';
import { same, sameEntry } from './allowances';

/** A listing takes a bulk run's writes in four times a second. */
const REDRAW_MS = 250;

/** After writing more keys than this within so long, the tree shows a late listing as it comes. */
const MAX_UNLISTED_SHOWN = 1000;
const REMEMBERED_MS = 75_000;

/** Once a name that the app deleted is known to be in use again, its late entry is shown as it is. */
const isMadeAgain = ({ versions }) => {
  const own = versions.findLastIndex(({ by }) => by?.change);
  return versions[own]?.state === null && versions.slice(own).some(({ state }) => state);
};

export function judgeScreens(world, sight, insist) {
  const { clock, history, deviceAheadMs } = world;
  const { visible, answerable, pending, journeyMs, asLastSeen } = sight;

  const askedAt = (deviceTime) => deviceTime - deviceAheadMs - journeyMs;
  const knows = ({ isAnswered, endedAt }) => isAnswered && endedAt + REDRAW_MS < clock.now();

  return {
    openKey(key, { shown, shownAt, doubt }, { isSettled = false, mayBeMarked = !isSettled } = {}) {
      insist(shown || !isSettled, 'Without faults, a key loads', { key });
      if (!shown) return;
      const state = stateOf(shown.record);
      const facts = { key, state, doubt, ageMs: clock.now() + deviceAheadMs - shownAt };
      const isPending = doubt !== null && doubt !== 'like-replaced';
      insist(mayBeMarked || !isPending, 'A mark goes by itself', facts);

      const since = askedAt(shownAt);
      const states = doubt
        ? [...answerable(key, since), ...pending(key, -Infinity)]
        : visible(key, since, { knows });
      const asShown = (it) => {
        if (isSettled || !it || !state) return it;
        return doubt === 'unconfirmed'
          ? { ...it, expiration: state.expiration }
          : asLastSeen(key, it, state);
      };
      const isTrue = states.some((it) => same(asShown(it), state));
      insist(isTrue, 'An open key shows what Cloudflare answered', facts);
    },

    listing(store, { keys, listedAt }, { isSettled = false } = {}) {
      if (listedAt === null) return;
      const listed = new Map<string, any>(keys.all.map((entry) => [entry.name, entry]));
      for (const name of listed.keys()) history.key(store, name);
      const isComplete = keys.isComplete({ kind: 'prefix', prefix: '' });
      const since = askedAt(listedAt);
      const isFlooded = () =>
        history.keysIn(store).filter((it) => pending(it, since - REMEMBERED_MS).length > 0).length >
        MAX_UNLISTED_SHOWN;

      for (const key of history.keysIn(store)) {
        const entry = listed.get(key.name) ?? null;
        if (entry?.pending) {
          const isOwn = !isSettled && pending(key, -Infinity).length > 0;
          insist(isOwn, "Only the app's own write is marked", { key, entry });
        } else if (entry || isComplete) {
          // An entry can come from a read of the key, which may have had no header.
          const mayLackExpiration = !isSettled && entry?.expiration === null;
          const isTrue = visible(key, since, { knows, isFast: !isSettled }).some((state) =>
            sameEntry(mayLackExpiration ? asLastSeen(key, state, entry) : state, entry),
          );
          const isListedLate = () =>
            (entry ? isMadeAgain(key) : isFlooded()) &&
            answerable(key, since).some((state) => sameEntry(state, entry));
          insist(isTrue || isListedLate(), 'A listing shows what Cloudflare answered', {
            key,
            entry,
          });
        }
      }
    },
  };
}

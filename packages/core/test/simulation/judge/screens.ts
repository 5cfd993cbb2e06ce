// A screen shows what Cloudflare answered, no older than it says. Anything else has a mark.

import { stateIn, stateOf } from '../data';
import { same, sameEntry } from './allowances';

/** A listing takes a bulk run's writes in four times a second. */
const REDRAW_MS = 250;

export function judgeScreens(world, { visible, pending, journeyMs, asLastSeen }, insist) {
  const { clock, history, deviceAheadMs } = world;

  const isConfirmed = ({ isAnswered, endedAt }) => isAnswered && endedAt + REDRAW_MS < clock.now();
  const answers = (key, deviceTime, options = {}) =>
    visible(key, deviceTime - deviceAheadMs - journeyMs, { knows: isConfirmed, ...options });

  return {
    openKey(key, { shown, shownAt, doubt }, { isSettled = false }) {
      if (!shown) return insist(!isSettled, 'Without faults, a key loads', null, key);
      const state = stateOf(shown.record);
      const details = { state, doubt, age: clock.now() + deviceAheadMs - shownAt };
      if (isSettled) {
        const isTruth =
          same(state, stateIn(key.store, key.name)) ||
          answers(key, shownAt).some((it) => same(it, state));
        return insist(isTruth && !doubt, 'Reload shows what the key holds', null, key, details);
      }
      const states = (
        doubt
          ? [...answers(key, shownAt, { knows: () => false }), ...pending(key, -Infinity)]
          : answers(key, shownAt)
      ).map((it) => asLastSeen(it, state));
      insist(
        states.some((it) => same(it, state)),
        'An open key shows what Cloudflare answered',
        null,
        key,
        details,
      );
    },

    listing(store, { keys, listedAt }, { isSettled = false } = {}) {
      if (listedAt === null) return;
      const listed = new Map(keys.all.map((entry) => [entry.name, entry]));
      for (const name of listed.keys()) history.key(store, name);
      const isComplete = keys.isComplete({ kind: 'prefix', prefix: '' });
      for (const key of history.keysIn(store)) {
        const entry: any = listed.get(key.name) ?? null;
        if (!entry && !isComplete) continue;
        if (entry?.pending) {
          const isOwn = pending(key, -Infinity).length > 0;
          insist(isOwn && !isSettled, 'Only a pending write is marked', null, key, entry);
          continue;
        }
        const mayMissExpiration =
          !isSettled && entry?.expiration === null && key.versions.length > 1;
        const isTrue = answers(key, listedAt, { isFast: !isSettled }).some((state) =>
          sameEntry(mayMissExpiration ? asLastSeen(state, entry) : state, entry),
        );
        insist(isTrue, 'A listing shows what Cloudflare answered', null, key, { entry });
      }
    },
  };
}

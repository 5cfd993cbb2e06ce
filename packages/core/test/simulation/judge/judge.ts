// The judge holds the app to its promises. It works from the history of every key and from what
// the user was told, and knows nothing of how core gets there.
//
// A change is one wish on its way: `{ wish, effects, askedAt }`, then what `review` wrote down,
// and from Confirm on `{ run, requests, confirmedAt, resumedAt }`.

import { busiestWindow } from '../../support/app';
import { SOMEONE_ELSE } from '../history';
import { LONGEST_DELAY_MS } from '../mischief';
import { createSight } from './allowances';
import { judgeComparisons } from './comparisons';
import { judgeOutcomes } from './outcomes';
import { judgeReviews } from './reviews';
import { judgeScreens } from './screens';
import { judgeWrites } from './writes';

/** A request is counted when its turn comes, and may then wait for its token to be renewed. */
const BUDGET = { requests: 1000, ms: 300_000 - LONGEST_DELAY_MS };

export function createJudge(world) {
  const { history, standIn, note, describe } = world;
  let object;
  /** Rejects at the first promise that is broken. */
  const objection = new Promise((_, reject) => (object = reject));

  function insist(holds, promise, { change = undefined, key = undefined, ...details }) {
    if (holds) return;
    const facts = JSON.stringify({ in: change?.label, ...(key && describe(key)), ...details });
    throw Object.assign(new Error(`${promise} ${facts}`), { isObjection: true });
  }

  /** For where core or the stand-in calls the judge, and would take its objection for a fault. */
  const aside =
    (judging) =>
    (...facts) => {
      try {
        judging(...facts);
      } catch (error) {
        object(error);
      }
    };

  const sight = createSight(world);
  const screens = judgeScreens(world, sight, insist);
  const { onSend, onWrite, onExport } = judgeWrites(world, sight, insist);

  history.listeners.onSend = aside(onSend);
  history.listeners.onWrite = aside((key, version) => {
    const { state, by } = version;
    note(`${by.change?.label ?? 'someone else'} writes ${key.store.title}/${key.name}`, state);
    if (by !== SOMEONE_ELSE) onWrite(key, version);
  });

  return {
    objection,
    ...judgeReviews(world, sight, insist),
    ...judgeOutcomes(world, sight, insist),
    comparison: judgeComparisons(world, sight, insist),
    exported: aside(onExport),
    openKey: aside(screens.openKey),
    listing: aside(screens.listing),

    requests() {
      const busiest = busiestWindow(standIn, BUDGET.ms);
      insist(busiest <= BUDGET.requests, 'No five minutes go over the budget', { busiest });
    },
  };
}

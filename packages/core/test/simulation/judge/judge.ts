// The judge holds the app to its promises. It works from the history of every key and from what
// the user was told, and knows nothing of how core gets there.

import { busiestWindow } from '../../support/app';
import { LONGEST_DELAY_MS } from '../mischief';
import { createSight } from './allowances';
import { judgeOutcomes } from './outcomes';
import { judgeReviews } from './reviews';
import { judgeScreens } from './screens';
import { judgeWrites } from './writes';

const REQUEST_BUDGET = 1000;

export function createJudge(world) {
  const { history, standIn, note, describe } = world;
  let object;
  /** Rejects at the first promise that is broken. */
  const objection = new Promise((_, reject) => (object = reject));

  function insist(holds, promise, change = null, key = null, details = undefined) {
    if (holds) return;
    const facts = JSON.stringify({ in: change?.label, ...(key && describe(key)), details });
    const error = Object.assign(new Error(`${promise} ${facts}`), { isObjection: true });
    object(error);
    throw error;
  }

  /** For where core or the stand-in calls the judge, and would take its objection for a fault. */
  const aside =
    (judging) =>
    (...facts) => {
      try {
        return judging(...facts);
      } catch (error) {
        object(error);
      }
    };

  const sight = createSight(world);
  const reviews = judgeReviews(world, sight, insist);
  const outcomes = judgeOutcomes(world, sight, insist);
  const screens = judgeScreens(world, sight, insist);
  const { onSend, onWrite, watchFile } = judgeWrites(world, sight, insist);

  history.listeners.onSend = aside(onSend);
  history.listeners.onWrite = aside((key, version) => {
    const { state, by } = version;
    note(`${by.change?.label ?? 'someone else'} writes ${key.store.title}/${key.name}`, state);
    onWrite(key, version);
  });

  return {
    ...reviews,
    ...outcomes,
    objection,
    watchFile,
    openKey: aside(screens.openKey),
    listing: aside(screens.listing),

    refusal(change, error, options) {
      reviews.refusal(change, error, options);
      if (change.refusal && change.wish.undoes) outcomes.refusedUndo(change);
    },

    /** A request is counted when its turn comes, and may then wait for its token to be renewed. */
    requests() {
      const busiest = busiestWindow(standIn, 300_000 - LONGEST_DELAY_MS);
      insist(busiest <= REQUEST_BUDGET, 'No five minutes go over the budget', null, null, busiest);
    },
  };
}

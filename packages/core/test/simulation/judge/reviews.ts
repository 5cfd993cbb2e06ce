// What the user is told before Confirm is true, and is what they asked for. Each row leaves here
// with its `effect`, and with `accepts` and `acceptsSource`: what the user agreed to go ahead on.

import { utf8, withoutMark } from '../data';
import { same, sameEntry, sameExpiration } from './allowances';
import { isExpiring, isResult, resultsOf } from './effects';

/** A line shows a short text whole, and nothing of a value that travels as base64. */
function showsValue(line, { value }, isFast) {
  if (line === null) return true;
  return utf8(line) === value || (!!isFast && utf8(line) === withoutMark(value));
}

function fits(claim, state, isFast) {
  if (!claim || !state) return claim === state;
  if (claim.value !== undefined) return same(claim, state);
  const { metadata, expiration, line } = claim;
  return (
    (metadata === undefined || metadata === state.metadata) &&
    (expiration === undefined || sameExpiration(claim, state)) &&
    (line === undefined || showsValue(line, state, isFast))
  );
}

const wasRead = (claim) => claim?.value !== undefined || claim?.line !== undefined;

export const isUncertain = (claim) =>
  claim !== null && (claim.inDoubt || claim.metadata === undefined);

export function judgeReviews(world, { visible, pending, hasVaried, asLastSeen }, insist) {
  const { history, clock, store, otherStore, spareStore } = world;

  const startOf = ({ wish, askedAt }) => (wish.isReviewedFromScreen ? -Infinity : askedAt);
  /** What a write by name replaced was never read, so its lag cannot be told from a new write. */
  function answers(change, key) {
    const since = startOf(change);
    const knows = (it) =>
      it.isAnswered && it.endedAt <= since && !it.change.choices?.withoutReading;
    return visible(key, since, { knows, isFast: change.isFast });
  }
  const shown = (change, key) => [...answers(change, key), ...pending(key, startOf(change))];

  function judgeAnswer(change, key, answered) {
    const late = visible(key, startOf(change), { knows: () => false });
    const isTrue = late.some((state) => same(answered, asLastSeen(state, answered)));
    insist(isTrue, "A review shows Cloudflare's answer", change, key, { answered });
  }

  /** Returns the test of whether a state is the one that was reviewed. */
  function judgeClaim(change, key, claim, answered) {
    const { isFast, plan } = change;
    const states = (plan.bulk || answered !== undefined ? shown : answers)(change, key);
    if (plan.bulk && !wasRead(claim)) {
      // Of a key that was only listed, nobody has seen the value.
      const listed = [
        claim?.metadata === undefined ? null : claim,
        ...(isUncertain(claim) ? states : []),
      ];
      return (state) => listed.some((entry) => sameEntry(entry, state));
    }
    const mayBeStale =
      (plan.bulk || change.wish.isReviewedFromScreen) &&
      visible(key, startOf(change), { knows: () => false }).length > 1;
    const reviewed = states
      .map((it) => (mayBeStale ? asLastSeen(it, claim) : it))
      .filter((it) => fits(claim, it, isFast));
    insist(reviewed.length > 0, 'A review shows what the key held', change, key, { claim });
    if (answered !== undefined) {
      judgeAnswer(change, key, answered);
      reviewed.push(answered);
    }
    return (state) => reviewed.some((it) => same(it, state, change));
  }

  function resultsShown(change, { key, source, effect }) {
    return resultsOf(effect, shown(change, key), source && shown(change, source));
  }

  function holdsAlready(change, row) {
    const results = resultsShown(change, row).filter((result) => !result?.ttl);
    return answers(change, row.key).some((state) => results.some((it) => same(state, it, change)));
  }

  function hasReasonToStay(change, row) {
    const { key, source, effect } = row;
    const { demands = () => true, movedFrom } = effect;
    const subject = source ?? (effect.to ? null : key);
    const oldName = movedFrom && change.rows.find((other) => other.key === movedFrom);
    return (
      row.isLeftOut ||
      effect.mayStay ||
      (subject && shown(change, subject).includes(null)) ||
      (change.choices.skipExisting && shown(change, key).some(Boolean)) ||
      holdsAlready(change, row) ||
      resultsShown(change, row).some((state) => isExpiring(world, state)) ||
      !shown(change, key).every(demands) ||
      (effect.twin && [key, effect.twin].some((it) => hasVaried(it, effect.comparedAt))) ||
      (movedFrom && !oldName?.isChosen)
    );
  }

  function judgePreviewRow(change, row) {
    const { key, group, isChosen, before, effect } = row;
    if (group === 'new') {
      insist(
        [...shown(change, key), ...(effect.twin ? visible(key, effect.comparedAt) : [])].includes(
          null,
        ),
        '"New" is a name that is free',
        change,
        key,
      );
    }
    if (group === 'same') insist(holdsAlready(change, row), '"Same" is true', change, key);
    if (!isChosen) {
      insist(hasReasonToStay(change, row), 'A row is left alone for a reason', change, key, {
        group,
      });
      return;
    }
    const mayReplace = before !== null && !isUncertain(before) && !effect.moves;
    const isSkipped = change.choices.skipExisting && mayReplace;
    insist(!isSkipped, 'A key that exists is skipped where the user said so', change, key);
    // Nothing is promised of a key that the user chose to replace by its name, unread.
    const isUnread = change.choices.withoutReading && before !== null && !wasRead(before);
    row.isByName = isUnread && !effect.moves && !effect.set && !effect.keeps && !effect.demands;
  }

  function judgeTotals(change) {
    const { rows, unticked, tally } = change;
    const chosen = rows.filter(({ isChosen }) => isChosen);
    const isCounted = Object.entries<any>(tally.groups).every(
      ([name, counts]) => counts.chosen === chosen.filter(({ group }) => group === name).length,
    );
    insist(isCounted && tally.keys === chosen.length, 'A preview counts what it will do', change);
    insist(
      !unticked.some((row) => rows[row].isChosen),
      'A row without its tick is left out',
      change,
    );
  }

  function judgeShownWhole(change, row) {
    const { key, effect, before, ofSource, after, keyCount } = row;
    const isAsked = resultsOf(effect, [before], [ofSource]).some((it) => isResult(after, it));
    insist(isAsked, 'A change is what the user asked for, and no more', change, key, { after });
    if (keyCount === undefined) return;
    const seen = history.keysIn(spareStore).map((it) => visible(it, change.askedAt));
    const [least, most] = ['every', 'some'].map(
      (how) => seen.filter((it) => it[how](Boolean)).length,
    );
    insist(least <= keyCount && keyCount <= most, "A namespace's count is true", change, key);
  }

  /** What a comparison demands of a key: to be as it was while it ran. */
  function asCompared(states, isRead, isFast) {
    return (state) => states.some((it) => (isRead ? same : sameEntry)(it, state, { isFast }));
  }

  return {
    review(change) {
      const { rows, effects, plan } = change;
      const asked = new Map(effects.map((effect) => [effect.key, effect]));
      change.rowOf = new Map();
      for (const [index, row] of rows.entries()) {
        const { key, source } = row;
        const effect = (row.effect = asked.get(key));
        insist(effect && effect.source === source, 'A plan holds only what was asked', change, key);
        asked.delete(key);
        if (plan.bulk) judgePreviewRow(change, row);
        else judgeShownWhole(change, row);
        if (!row.isChosen) continue;
        row.index = index;
        change.rowOf.set(key, row);
        if (effect.moves) change.rowOf.set(source, row);
        row.accepts = judgeClaim(change, key, row.before, row.answered);
        if (source)
          row.acceptsSource = judgeClaim(change, source, row.ofSource, row.sourceAnswered);
      }
      for (const { key, subject, isOptional } of asked.values()) {
        const mayBeMissed = isOptional || (subject && answers(change, subject).includes(null));
        insist(mayBeMissed, 'A plan holds every key that was asked for', change, subject ?? key);
      }
      if (plan.bulk) judgeTotals(change);
    },

    /** Judges a comparison that has run since `since`, and returns the effects of a full sync. */
    comparison(comparison, since) {
      const isFast = comparison.state.progress.reader === 'fast';
      const verdicts = new Map();
      for (const verdict of [
        'same',
        'different',
        'onlyInSource',
        'onlyInTarget',
        'unknown',
        'written',
      ]) {
        for (const { name } of comparison.findings(verdict)) verdicts.set(name, verdict);
      }
      const names = [store, otherStore].flatMap(history.keysIn).map(({ name }) => name);
      return [...new Set([...names, ...verdicts.keys()])].flatMap((name) => {
        const [source, key] = [store, otherStore].map((side) => history.key(side, name));
        const [here, there] = [source, key].map((it) => visible(it, since, { isFast }));
        const somePair = (test) => here.some((a) => there.some((b) => test(a, b)));
        const verdict = verdicts.get(name) ?? 'absent';
        const isTrue = {
          same: () => somePair((a, b) => a && same(a, b, { isFast })),
          different: () =>
            somePair((a, b) => a && b && (!same(a, b) || a.expiration !== b.expiration)),
          onlyInSource: () => somePair((a, b) => a && !b),
          onlyInTarget: () => somePair((a, b) => !a && b),
          absent: () => somePair((a, b) => !a && !b),
          unknown: () => true,
          written: () => true,
        }[verdict]();
        insist(isTrue, `A comparison's "${verdict}" is true`, null, key, world.describe(source));
        if (!['different', 'onlyInSource', 'onlyInTarget'].includes(verdict)) return [];

        const isRead = verdict === 'different';
        const isExtra = verdict === 'onlyInTarget';
        return {
          ...(isExtra ? { key, to: null } : { key, source }),
          twin: source,
          comparedAt: since,
          demands: asCompared(verdict === 'onlyInSource' ? [null] : there, isRead, isFast),
          demandsOfSource: asCompared(isExtra ? [null] : here, isRead, isFast),
        };
      });
    },

    refusal(change, error, { isCalm = false } = {}) {
      world.note(`${change.label} is refused at ${clock.now() - change.askedAt} ms`, error.message);
      const isForUser = error.name === 'KvError' && error.kind !== 'unexpected';
      insist(isForUser, 'A planner fails in words for the user', change, null, error.stack);
      const causes = ['key-missing', 'namespace-missing', 'duplicate-title', 'invalid', 'changing'];
      insist(
        !isCalm || causes.includes(error.kind),
        'Without faults, planning works',
        change,
        null,
        error.kind,
      );
      if (isCalm) change.refusal = error;
    },
  };
}

// What the user is told before Confirm is true, and is what they asked for. Each chosen row leaves
// here with its `effect`, and with `accepts` and `acceptsSource`: what the user agreed to go ahead on.

import { utf8, withoutMark } from '../data';
import { isByName, same, sameEntry, sameExpiration } from './allowances';
import { areAlike, isExpiring, isResult, isUncertain, resultsOf, subjectOf } from './effects';

/** What a planner may refuse for where no request fails. */
const TRUE_REFUSALS = [
  'key-missing',
  'namespace-missing',
  'duplicate-title',
  'invalid',
  'changing',
];

/** A line shows a short text whole, and nothing of a value that travels as base64. */
const showsValue = (line, { value }, isFast) =>
  line === null || utf8(line) === value || (!!isFast && utf8(line) === withoutMark(value));

function fits(claim, state, isFast) {
  if (!claim || !state || claim.value !== undefined) return same(claim, state);
  const { metadata, line } = claim;
  return (
    metadata === state.metadata && sameExpiration(claim, state) && showsValue(line, state, isFast)
  );
}

export function judgeReviews(world, sight, insist) {
  const { visible, answerable, pending, asLastSeen, isForewarned } = sight;
  const { history, spareStore } = world;
  const startOf = ({ wish, askedAt }) => wish.shownAt ?? askedAt;

  /** What Cloudflare may have answered during the review. A write by name never read what it replaced. */
  function answers(change, key) {
    const since = startOf(change);
    if (isForewarned(change, key)) return answerable(key, since);
    const knows = (it) =>
      it.isAnswered && it.endedAt <= since && !it.change.choices?.withoutReading;
    return visible(key, since, { knows, isFast: change.isFast });
  }
  const shown = (change, key) => [...answers(change, key), ...pending(key, startOf(change))];

  /** Returns the test of whether a state is the one that was reviewed. */
  function judgeClaim(change, key, claim, answered) {
    const { isFast, plan, wish } = change;
    const states = (plan.bulk || answered !== undefined ? shown : answers)(change, key);
    if (plan.bulk && claim?.line === undefined) {
      // Of a key that was only listed, nobody has seen the value.
      const entry = claim?.metadata === undefined ? null : claim;
      const listed = isUncertain(claim) ? [entry, ...states] : [entry];
      return (state) => listed.some((it) => sameEntry(it, state));
    }

    const isForScreen = plan.bulk || wish.shownAt !== undefined;
    const mayBeStale =
      isForScreen && (wish.shownAt !== undefined || answerable(key, startOf(change)).length > 1);
    // A fast preview takes its expirations from the plan's listing, or the comparison's.
    const listed = isFast ? answerable(key, change.effects[0].comparedAt ?? change.askedAt) : [];
    const asListed = listed.find((entry) => entry && claim && sameExpiration(claim, entry));
    const { expiration } = asListed ?? {};
    if (asListed) states.push(...states.map((state) => state && { ...state, expiration }));
    const reviewed = states
      .map((state) => (mayBeStale ? asLastSeen(key, state, claim) : state))
      .filter((state) => fits(claim, state, isFast));
    // An undo starts from a write that may yet show.
    const undone = answered !== undefined && change.effects.find((effect) => effect.key === key);
    if (undone && undone.mayHaveWritten?.(claim)) reviewed.push(claim);
    insist(reviewed.length > 0, 'A review shows what the key held', { change, key, claim });
    if (answered !== undefined) {
      const late = answerable(key, startOf(change)).map((it) => asLastSeen(key, it, answered));
      const isTrue = late.some((state) => same(answered, state));
      insist(isTrue, "A review shows Cloudflare's answer", { change, key, answered });
      reviewed.push(answered);
    }
    return (state) => reviewed.some((it) => same(it, state, change));
  }

  const resultsShown = (change, { key, source, effect }) =>
    resultsOf(effect, shown(change, key), source && shown(change, source));

  function holdsAlready(change, row) {
    const results = resultsShown(change, row).filter((result) => !result?.ttl);
    return answers(change, row.key).some((state) => results.some((it) => same(state, it, change)));
  }

  function hasReasonToStay(change, row) {
    const { key, effect, isLeftOut } = row;
    const { mayStay, demands, twin, movedFrom } = effect;
    const subject = subjectOf(row);
    return (
      isLeftOut ||
      mayStay ||
      // Only its value could say what is to change.
      (effect.rewrite && (change.choices.withoutReading || row.failure)) ||
      (subject && shown(change, subject).includes(null)) ||
      (change.choices.skipExisting && shown(change, key).some(Boolean)) ||
      holdsAlready(change, row) ||
      resultsShown(change, row).some((state) => isExpiring(world, state)) ||
      (demands && !shown(change, key).every(effect.demandsExactly ?? demands)) ||
      (twin && ![key, twin].every((it) => areAlike(visible(it, effect.comparedAt)))) ||
      (movedFrom && !change.rows.some((other) => other.key === movedFrom && other.isChosen))
    );
  }

  function judgePreviewRow(change, row) {
    const { key, group, isChosen, before, effect } = row;
    const facts = { change, key, group };
    if (group === 'same') insist(holdsAlready(change, row), '"Same" is true', facts);
    if (group === 'new') {
      const compared = effect.twin ? visible(key, effect.comparedAt) : [];
      insist([...shown(change, key), ...compared].includes(null), '"New" is true', facts);
    }
    insist(isChosen || hasReasonToStay(change, row), 'A row is left alone for a reason', facts);
    const replaces =
      isChosen && before && !isUncertain(before) && !effect.moves && effect.to !== null;
    insist(!(replaces && change.choices.skipExisting), '"Skip keys that exist" is obeyed', facts);
    row.isByName = isByName(change, row);
  }

  function judgeTotals(change) {
    const { rows, unticked, tally } = change;
    const chosen = rows.filter(({ isChosen }) => isChosen);
    const isCounted = Object.entries<any>(tally.groups).every(
      ([name, counts]) => counts.chosen === chosen.filter(({ group }) => group === name).length,
    );
    insist(isCounted && tally.keys === chosen.length, 'A preview counts what it will do', {
      change,
    });
    const isObeyed = unticked.every((row) => !rows[row].isChosen);
    insist(isObeyed, 'A row without its tick is left out', { change });
  }

  function judgeShownWhole(change, { key, effect, before, ofSource, after, keyCount }) {
    const isAsked = resultsOf(effect, [before], [ofSource]).some((it) => isResult(after, it));
    insist(isAsked, 'A change is what the user asked for, and no more', { change, key, after });
    if (keyCount === undefined) return;
    const seen = history.keysIn(spareStore).map((it) => visible(it, change.askedAt));
    const least = seen.filter((states) => states.every(Boolean)).length;
    const most = seen.filter((states) => states.some(Boolean)).length;
    insist(least <= keyCount && keyCount <= most, "A namespace's count is true", {
      change,
      keyCount,
    });
  }

  return {
    review(change) {
      const { rows, effects, plan } = change;
      const asked = new Map<any, any>(effects.map((effect) => [effect.key, effect]));
      change.rowOf = new Map();
      for (const [index, row] of rows.entries()) {
        const { key, source, before, answered, ofSource, sourceAnswered } = row;
        const effect = asked.get(key);
        insist(effect && effect.source === source, 'A plan holds only what was asked', {
          change,
          key,
        });
        asked.delete(key);
        Object.assign(row, { index, effect });
        (plan.bulk ? judgePreviewRow : judgeShownWhole)(change, row);
        if (!row.isChosen) continue;
        row.accepts = judgeClaim(change, key, before, answered);
        row.acceptsSource = source && judgeClaim(change, source, ofSource, sourceAnswered);
        change.rowOf.set(key, row);
        if (effect.moves) change.rowOf.set(source, row);
      }
      for (const { key, subject, isOptional } of asked.values()) {
        const mayLack = isOptional || (subject && answers(change, subject).includes(null));
        insist(mayLack, 'A plan holds every key that was asked for', {
          change,
          key: subject ?? key,
        });
      }
      if (plan.bulk) judgeTotals(change);
    },

    refusal(change, { name, kind, stack }, isCalm) {
      const isForUser = name === 'KvError' && kind !== 'unexpected';
      insist(isForUser, 'A planner fails in words for the user', { change, stack });
      insist(!isCalm || TRUE_REFUSALS.includes(kind), 'Without faults, planning works', {
        change,
        kind,
      });
    },
  };
}

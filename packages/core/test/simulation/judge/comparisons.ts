import { VERDICTS } from '../../../src';
import { stateOf } from '../data';
import { same, sameEntry } from './allowances';

/** What each verdict says of the two sides. `absent` is a name with none. */
const MEANINGS = {
  same: (a, b, options) => a && same(a, b, options),
  different: (a, b) => a && b && (!same(a, b) || a.expiration !== b.expiration),
  onlyInSource: (a, b) => a && !b,
  onlyInTarget: (a, b) => !a && b,
  absent: (a, b) => !a && !b,
  unknown: () => true,
  written: () => true,
};

export function judgeComparisons({ history, store, otherStore, describe }, { visible }, insist) {
  /** A sync demands of both keys that they are as they were compared, or as their diff showed them. */
  function effectOf(verdict, { source, key }, sides, { diff, isFast }) {
    const demand = (side, isAbsent) => {
      const states = diff ? [stateOf(diff[side])] : isAbsent ? [null] : sides[side];
      const isLike = diff || verdict === 'different' ? same : sameEntry;
      return (state) => states.some((it) => isLike(it, state, { isFast }));
    };
    return {
      ...(verdict === 'onlyInTarget' ? { key, to: null, waitsForPuts: true } : { key, source }),
      twin: source,
      demands: demand('target', verdict === 'onlyInSource'),
      demandsOfSource: demand('source', verdict === 'onlyInTarget'),
    };
  }

  /** Judges a comparison that has run since `since`, and returns the effects of a full sync. */
  return function comparison({ findings, state }, since, diffs) {
    const isFast = state.progress.reader === 'fast';
    const verdicts = new Map<string, string>(
      VERDICTS.flatMap((verdict) => findings(verdict).map(({ name }) => [name, verdict])),
    );
    const names = [store, otherStore].flatMap(history.keysIn).map(({ name }) => name);
    return [...new Set([...names, ...verdicts.keys()])].flatMap((name) => {
      const [source, key] = [store, otherStore].map((side) => history.key(side, name));
      const sides = {
        source: visible(source, since, { isFast }),
        target: visible(key, since, { isFast }),
      };
      const verdict = verdicts.get(name) ?? 'absent';
      const isTrue = sides.source.some((a) =>
        sides.target.some((b) => MEANINGS[verdict](a, b, { isFast })),
      );
      insist(isTrue, `A comparison's "${verdict}" is true`, { key, source: describe(source) });
      if (!['different', 'onlyInSource', 'onlyInTarget'].includes(verdict)) return [];
      return effectOf(verdict, { source, key }, sides, { diff: diffs.get(name), isFast });
    });
  };
}

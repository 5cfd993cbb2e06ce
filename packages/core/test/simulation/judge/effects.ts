// What an effect of a wish comes to, given what its keys hold.

import { TTL, withoutMark } from '../data';
import { same, sameExpiration } from './allowances';

/** A bulk run leaves out what expires this soon, and the clock is known to a few seconds. */
const EXPIRY_MARGIN_SECONDS = 125;

const BLANK = { expiration: null, metadata: null };

/** The states that an effect may leave, if the key holds one of `own` and its source one of `theirs`. */
export function resultsOf(effect, own, theirs = []) {
  const { to, keeps, set, basis, rewrite, restores } = effect;
  if (rewrite) return own.filter(Boolean).map(rewrite);
  if (restores) return restores;
  if (set) {
    const kept = basis === null ? [BLANK] : own.map((state) => state ?? basis);
    return kept.flatMap((state) => (state ? { ...state, ...set } : []));
  }
  if (to === undefined) return theirs.filter(Boolean);
  if (!keeps) return [to];
  return own.map((state) => ({
    ...to,
    ...(state && keeps.metadata && { metadata: state.metadata }),
    ...(state && keeps.expiration && { expiration: state.expiration }),
  }));
}

/** Whether `state` is `result` to the byte. With `mayLoseMark`, or that less its byte-order mark. */
export function isResult(state, result, { mayLoseMark = false, isExact = false } = {}) {
  if (!state || !result) return state === result;
  const onTime = isExact ? state.expiration === result.expiration : sameExpiration(state, result);
  return (
    (result.ttl === TTL ? !!state.isByTtl || state.ttl === TTL : onTime) &&
    state.metadata === result.metadata &&
    (state.value === result.value || (!!mayLoseMark && state.value === withoutMark(result.value)))
  );
}

export const isExpiring = ({ inSeconds }, state) =>
  (state?.expiration ?? Infinity) < inSeconds(EXPIRY_MARGIN_SECONDS);

export const areAlike = ([first, ...others]) => others.every((state) => same(state, first));

/** The key without which a row has nothing to do, if there is one. */
export const subjectOf = ({ key, source, effect }) => source ?? (effect.to ? null : key);

/** The keys that a row changes. */
export const keysOf = ({ key, source, effect }) => (effect.moves ? [key, source] : [key]);

export const writesOf = (change, key) => key.versions.filter(({ by }) => by?.change === change);

export const hasLostReply = ({ requests }) => requests.some(({ isAnswered }) => !isAnswered);

/** Whether a preview could not say what the key holds, or even that it exists. */
export const isUncertain = (claim) => !!claim && (claim.inDoubt || claim.metadata === undefined);

import { sameExpiration } from './allowances';
import { TTL, withoutMark } from '../data';

/** A bulk run leaves out what expires this soon, and the clock is known to a few seconds. */
const EXPIRY_MARGIN_SECONDS = 125;

const BLANK = { expiration: null, metadata: null };

/** The states that an effect may leave, if the key holds one of `own` and its source one of `theirs`. */
export function resultsOf(effect, own, theirs = []) {
  const { to, keeps, set, basis, restores } = effect;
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

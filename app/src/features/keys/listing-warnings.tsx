import { MANY_KEYS, MANY_LIST_CALLS } from '@cloud-kv/core';
import { formatCount, Notice } from '../../ui';

type Props = { loaded: number; listCalls: number };

/** What loading more would cost, for as long as there is more to load. */
export function ListingWarnings({ loaded, listCalls }: Props) {
  const manyKeys = loaded > MANY_KEYS;
  const manyCalls = listCalls > MANY_LIST_CALLS;
  if (!manyKeys && !manyCalls) return null;
  return (
    <Notice
      tone="warning"
      title={manyKeys ? `More than ${formatCount(MANY_KEYS)} keys` : undefined}
    >
      {manyKeys && 'Loading them all takes time and memory; a prefix is quicker. '}
      {manyCalls &&
        `${formatCount(listCalls)} list calls so far. The free plan allows 1,000 a day, shared with your Workers.`}
    </Notice>
  );
}

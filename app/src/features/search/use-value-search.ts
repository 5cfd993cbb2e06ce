import {
  hasExpired,
  isAtWork,
  startValueSearch,
  type KeyGroup,
  type Reader,
  type ValueSearch as SearchJob,
} from '@cloud-kv/core';
import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { proxy } from 'valtio';
import { returnTo, useResultGuard } from '../../navigation';
import { useTrackedJob } from '../../state/jobs';
import { currentApi } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { formatCount, formatQuantity } from '../../ui';
import { useServerNow } from '../freshness';
import { isSameSearch, type Criteria } from './criteria';

export type ValueSearch = ReturnType<typeof useValueSearch>;

type Latest = { criteria: Criteria; job: SearchJob; place?: string; isSetAside?: boolean };

/** One request reads this many values again. */
const CHEAP_VALUES = 100;

const NOT_STARTED = proxy<Partial<SearchJob['state']>>({});

const withoutExpired = (found: readonly KeyGroup[], now: number) =>
  found.flatMap(({ namespace, keys }) => {
    const live = keys.filter(({ expiration }) => !hasExpired(expiration, now));
    return live.length > 0 ? { namespace, keys: live } : [];
  });

/**
 * Reads values only when told to. Other criteria stop the search and set it aside: its results
 * last until another is started, and a costly one asks before its screen is closed.
 */
export function useValueSearch(candidates: readonly KeyGroup[], criteria: Criteria) {
  const [latest, setLatest] = useState<Latest>();
  const job = latest?.job;
  const { status, error, fault, progress } = useSnapshotInSlices(job?.state ?? NOT_STARTED);
  const isShown =
    latest !== undefined && !latest.isSetAside && isSameSearch(latest.criteria, criteria);
  const running = status !== undefined && isAtWork({ status });
  const searched = progress?.searched ?? 0;
  const { key: routeKey } = useRoute();
  const now = useServerNow();

  useEffect(() => job?.close, [job]);
  useEffect(() => void (isShown || job?.stop()), [job, isShown]);
  useTrackedJob(job ?? null, {
    title: 'Searching values',
    place: latest?.place,
    describe: ({ searched, total }) =>
      `${formatCount(searched)} of ${formatQuantity(total, 'value')}`,
    show: () => returnTo(routeKey),
  });
  useResultGuard(searched > CHEAP_VALUES, {
    title: 'End this search?',
    message: `Its ${formatQuantity(searched, 'value')} would have to be read again.`,
  });

  // What the fast reader gave cannot be trusted. The cost of exact reads is shown next.
  if (error?.kind === 'inexact') setLatest(undefined);
  const { habits } = currentApi().store;
  const reader: Reader = candidates.every((it) => habits.readsFast(it.namespace))
    ? 'fast'
    : 'exact';

  const hits = progress?.found;
  const found = useMemo(() => withoutExpired(hits ?? [], now), [hits, now]);
  const unsearched = useMemo(
    () => (job && isShown && !running ? job.countUnsearched(candidates) : 0),
    [job, isShown, running, candidates],
  );

  return {
    reader,
    run:
      isShown && progress
        ? {
            ...{ found, searched, running, unread: progress.unread, error: error ?? fault },
            startedAt: progress.startedAt,
            planned: progress.total,
            total: Math.max(progress.total, searched + unsearched),
          }
        : undefined,
    /** The criteria of a search whose results are kept, but not on screen. */
    setAside: isShown ? undefined : latest?.criteria,
    start() {
      const job = startValueSearch(currentApi(), candidates, { ...criteria, reader });
      const place = candidates.length === 1 ? candidates[0]!.namespace.title : undefined;
      setLatest({ criteria, job, place });
    },
    resume: () => job?.resume(),
    stop: () => job?.stop(),
    /** Shows the cost of searching again, or with `false` the results once more. */
    putAside: (isSetAside = true) => setLatest(latest && { ...latest, isSetAside }),
  };
}

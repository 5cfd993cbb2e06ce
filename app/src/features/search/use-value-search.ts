import { isAtWork, startValueSearch, type Reader, type ValueSearch as Job } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { currentApi } from '../../state/session';
import type { Criteria } from './criteria';
import { countKeys, type KeyGroup } from './run-search';

export type ValueSearch = ReturnType<typeof useValueSearch>;

const NOT_STARTED = proxy<Partial<Job['state']>>({});

/** Reads values only when told to, and stops when the criteria change or the screen closes. */
export function useValueSearch(candidates: readonly KeyGroup[], criteria: Criteria) {
  const [latest, setLatest] = useState<{ criteria: Criteria; job: Job }>();
  const [reader, setReader] = useState<Reader>('fast');
  const job = latest?.criteria === criteria ? latest.job : undefined;
  const { status, error, progress } = useSnapshot(job?.state ?? NOT_STARTED);

  useEffect(() => job?.close, [job]);

  // What the fast reader gave cannot be trusted. The cost of exact reads is shown next.
  if (error?.kind === 'inexact') {
    setReader('exact');
    setLatest(undefined);
  }

  return {
    reader,
    run: status &&
      progress && {
        results: { ...progress, found: [...progress.found] },
        running: isAtWork({ status }),
        error,
        planned: progress.total,
        total: Math.max(progress.total, countKeys(candidates)),
      },
    start: () =>
      setLatest({
        criteria,
        job: startValueSearch(currentApi(), candidates, { ...criteria, reader }),
      }),
    resume: () => job?.resume(),
    stop: () => job?.stop(),
    reset: () => setLatest(undefined),
  };
}

// The registry of long work. Whatever is in it keeps the screen awake and has a row in Activity,
// for as long as it is at work.

import { isAtWork, type Job } from '@cloud-kv/core';
import { useEffect, useRef } from 'react';
import { proxy, ref } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { newId } from '../platform/new-id';
import { useSnapshotInSlices } from './use-snapshot-in-slices';

export type JobLabel<Progress> = {
  /** What it is doing: "Comparing". */
  title: string;
  /** The title of the namespace that it works in, if there is just one. */
  place?: string;
  /** How far it is: "120 of 4,000 keys". */
  describe(progress: Progress): string;
  /** Leads to the screen that shows it. */
  show(): void;
};

export type TrackedJob = { id: string; job: Job; label(): JobLabel<unknown> };

const registry = proxy({ atWork: ref<TrackedJob[]>([]) });

/** Follows a job through Stop and Resume, until the returned function is called. */
export function trackJob<Progress>(job: Job<Progress>, label: () => JobLabel<Progress>) {
  const tracked: TrackedJob = { id: newId(), job, label };

  function list(isListed: boolean): void {
    if (isListed === registry.atWork.includes(tracked)) return;
    const others = registry.atWork.filter((other) => other !== tracked);
    registry.atWork = ref(isListed ? [tracked, ...others] : others);
  }

  const unsubscribe = subscribeKey(job.state, 'status', () => list(isAtWork(job.state)));
  list(isAtWork(job.state));
  return () => {
    unsubscribe();
    list(false);
  };
}

/** `trackJob`, for as long as the component is mounted. The label need not be memoised. */
export function useTrackedJob<Progress>(job: Job<Progress> | null, label: JobLabel<Progress>) {
  const latest = useRef(label);
  useEffect(() => void (latest.current = label));
  useEffect(() => (job ? trackJob(job, () => latest.current) : undefined), [job]);
}

/** Newest first. */
export const useJobsAtWork = (): readonly TrackedJob[] => useSnapshotInSlices(registry).atWork;

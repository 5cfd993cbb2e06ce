import {
  createBulkFileWriter,
  startRun,
  type BulkFileWriter,
  type Plan,
  type Run,
  type RunOptions,
} from '@cloud-kv/core';
import { ref } from 'valtio';
import { createOutputFile, type OutputFile } from '../platform/output-file';
import { currentApi } from './session';

export type JobOptions = Pick<RunOptions, 'reader' | 'typed'>;

/** A run, with what the app adds to it. */
export type Job = {
  run: Run;
  /** An export of the keys at risk, which must be handed over before the reviewed plan starts. */
  isBackup: boolean;
  output: { file: OutputFile; writer: BulkFileWriter; stem: string } | null;
  /** When it last started or resumed, and how many rows had succeeded by then. */
  since: { at: number; done: number };
};

function createOutput({ namespace }: Plan, isBackup: boolean): Job['output'] {
  const file = createOutputFile();
  const time = new Date().toISOString().slice(0, 16).replace('T', '-').replace(':', '');
  const stem = `${namespace?.title}${isBackup ? '-backup' : ''}-${time}`;
  return { file, writer: createBulkFileWriter(file), stem };
}

export function startJob(plan: Plan, options: JobOptions, isBackup = false) {
  const output = plan.kind === 'export' ? createOutput(plan, isBackup) : null;
  const run = startRun(currentApi(), plan, { ...options, file: output?.writer });
  return ref<Job>({ run, isBackup, output, since: { at: Date.now(), done: 0 } });
}

export function resumeJob(job: Job, { retryFailed }: { retryFailed: boolean }): void {
  job.since = { at: Date.now(), done: job.run.progress.counts.done };
  if (retryFailed) job.run.retryFailed();
  else job.run.resume();
}

export const isActive = ({ state }: Pick<Run['progress'], 'state'>) =>
  state === 'running' || state === 'stopping';

/** Whether a plan writes to one of these accounts, or reads from one. */
export const touches = (
  { account, source }: Pick<Plan, 'account' | 'source'>,
  accountIds: ReadonlySet<string>,
) => accountIds.has(account.id) || (source !== null && accountIds.has(source.account.id));

/** A rename has two rows for each key, which has moved once its delete is done. */
export function countKeysDone({ plan, progress, rowsWith }: Run): number {
  if (plan.kind !== 'rename') return progress.counts.done;
  return rowsWith('done').filter((row) => plan.row(row).op === 'delete').length;
}

/** Hands over the job's file. Resolves to false if the user cancels. */
export async function shareOutput({ run, output, isBackup }: Job): Promise<boolean> {
  if (!output) return false;
  const ending = run.progress.state === 'done' ? '.json' : '-incomplete.json';
  return output.file[isBackup ? 'save' : 'share'](output.stem + ending, 'application/json');
}

export async function discardJob({ run, output }: Job): Promise<void> {
  run.stop();
  await run.settled();
  output?.file.discard();
}

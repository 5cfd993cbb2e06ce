// Between planning and Confirm: reads what a bulk plan would replace, takes the user's choices,
// and gives the plan that the two make together.

import { proxy, ref } from 'valtio/vanilla';
import { isAtWork, startJob, type Job } from '../jobs/job';
import { KvError, recoverWith, refuse } from '../model/kv-error';
import { formatQuantity } from '../model/text';
import type { Forecast } from '../store/forecast';
import { waitOutForgotten } from '../store/list-keys';
import { readInBatches, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { sleep } from '../time/clock';
import type { RunOptions } from './executor/run';
import { findRows } from './find-rows';
import { createRowReader, findRowsToRead, MAX_ROWS_WITH_A_LINE, type Finding } from './findings';
import { JOURNAL_WEIGHT_PER_KEY, MAX_JOURNAL_WEIGHT } from './journal';
import type { KeyChange } from './operation';
import { rewrites, type KeyPlan, type Operation } from './plan';
import { danger } from './planners/define-plan';
import { EVERY_KEY } from './planners/plan-selection';
import {
  createTickCounter,
  groupOf,
  isOptional,
  reviewed,
  tallyPreview,
  type Choices,
  type Group,
  type PreviewTally,
  type Reviewed,
} from './reviewed-rows';
import type { ValueLine } from './value-line';

/** Bulk reads are small and nothing waits on them, so more go at once than in a run. */
const REQUESTS_AT_ONCE = 16;

export type PreviewRow = {
  operation: Operation;
  group: Group;
  /** Its tick alone decides whether it is carried out. */
  isOptional: boolean;
  /** The user has taken its tick away. */
  isLeftOut: boolean;
  line: ValueLine | undefined;
  /** Why it could not be read. */
  failure: string | undefined;
};

export type PreviewState = {
  choices: Choices;
  /** `null` until the rows have been counted once. */
  tally: PreviewTally | null;
  /** The tally does not show the last choice or reading yet. */
  counting: boolean;
  /** How many calls of `includeWhere` are still looking for their rows. */
  ticking: number;
  /** It rises when the user changes what `row` gives, which is before the tally shows it. */
  edits: number;
  /** Reading would cost this much, preview and run together, so it waits for `read`. */
  asking: { keys: number; reader: Reader; forecast: Forecast } | null;
  /** A reading that had to be asked about has begun. */
  isCostly: boolean;
  reading: Job<{ read: number; toRead: number }> | null;
  /** The reader that rows have been compared through, if any have. */
  reader: Reader | null;
};

export type Preview = ReturnType<typeof openPreview>;

type Options = {
  /** The user has marked the account as on a paid plan. */
  isPaid?: boolean;
  /** What a preview of the same first rows had come to, which this one goes on from. */
  earlier?: Reviewed & Pick<PreviewState, 'reader'>;
};

export function openPreview(kv: Kv, plan: KeyPlan, { isPaid = false, earlier }: Options = {}) {
  const findings = new Map([...(earlier?.findings ?? [])].filter(([row]) => row < plan.size));
  const leftOut = new Uint8Array(plan.size);
  leftOut.set(earlier?.leftOut.subarray(0, plan.size) ?? []);
  const lifetime = new AbortController();
  const state = proxy<PreviewState>({
    choices: {
      skipExisting: plan.skipsExisting ?? false,
      writeSame: false,
      withoutReading: false,
      undo: plan.kind !== 'export' && plan.size * JOURNAL_WEIGHT_PER_KEY < MAX_JOURNAL_WEIGHT,
      ...earlier?.choices,
    },
    tally: null,
    counting: true,
    ticking: 0,
    edits: 0,
    asking: null,
    isCostly: false,
    reading: null,
    reader: earlier?.reader ?? null,
  });
  /** The reader that the user agreed to, where they were asked. */
  let agreed: Reader | undefined;
  /** The reader that the last reading used, or asked about. */
  let offered: Reader | undefined;
  let lines = 0;
  let counting: Promise<void> | null = null;
  let needsRecount = false;

  const current = () => reviewed(plan, { findings, leftOut, choices: { ...state.choices } });
  let operationAt = current();

  async function countUntilCurrent(): Promise<void> {
    while (needsRecount && !lifetime.signal.aborted) {
      needsRecount = false;
      const startedAt = kv.clock.now();
      const counted = { ...plan, operation: operationAt };
      const { signal } = lifetime;
      state.tally = ref(
        await tallyPreview({ ...kv, signal }, counted, findings, state.choices.undo),
      );
      // While rows keep arriving, counting takes no more than a fifth of the time.
      const isReading = state.reading && isAtWork(state.reading.state);
      if (needsRecount && isReading)
        await sleep(kv.clock, 4 * (kv.clock.now() - startedAt), lifetime.signal);
    }
  }

  function recount(): void {
    [needsRecount, state.counting, operationAt] = [true, true, current()];
    counting ??= countUntilCurrent()
      .catch((error: unknown) => {
        if (!lifetime.signal.aborted) throw error;
      })
      .finally(() => {
        [counting, state.counting] = [null, false];
        if (needsRecount && !lifetime.signal.aborted) recount();
      });
  }

  function keep(row: number, finding: Finding): void {
    if (finding.breaksJson && !findings.get(row)?.breaksJson) leftOut[row] = 1;
    findings.set(row, finding);
  }

  function withLineIfRoom(finding: Finding): Finding {
    const wantsLine = finding.verdict !== 'same' || plan.size <= MAX_ROWS_WITH_A_LINE;
    const hasRoom = !finding.line || (wantsLine && lines++ < MAX_ROWS_WITH_A_LINE);
    return hasRoom ? finding : { ...finding, line: undefined };
  }

  function startReading(): void {
    state.reading?.stop();
    state.asking = null;
    const job = startJob(kv, {
      long: true,
      requestsAtOnce: REQUESTS_AT_ONCE,
      progress: { read: 0, toRead: 0 },
      async work({ kv: paced }, { progress }) {
        const { rows, reader, forecast, isCostly } = await findRowsToRead(paced, plan, {
          wasRead: (row) => findings.has(row),
          skipExisting: state.choices.skipExisting,
          isPaid,
          chosen: agreed,
        });
        offered = reader;
        if (isCostly && agreed !== reader) {
          return void (state.asking = ref({ keys: rows.length, reader, forecast }));
        }
        state.isCostly ||= isCostly;
        Object.assign(progress, { read: 0, toRead: rows.length });
        if (rows.length === 0) return;
        for (const namespace of [plan.namespace, plan.source]) {
          if (namespace) await waitOutForgotten(paced, namespace);
        }
        await readRows(paced, rows, reader, (count) => (progress.read += count));
      },
    });
    state.reading = ref(job);
    void job.rested().then(() => {
      if (job.state.error?.kind !== 'inexact' || lifetime.signal.aborted) return;
      // What came through the fast reader cannot be trusted. Exact reading may have to be asked
      // for.
      findings.clear();
      [agreed, state.reader] = [undefined, null];
      recount();
      startReading();
    });
  }

  async function readRows(
    through: Kv,
    rows: number[],
    reader: Reader,
    onRead: (count: number) => void,
  ) {
    const { read, readers, close } = createRowReader(through, plan, rows, reader);
    await readInBatches(through, rows, { reader, readers }, async (batch) => {
      const found = await read(batch);
      if (through.signal?.aborted) return [];
      for (const [row, { finding }] of found) keep(row, withLineIfRoom(finding));
      if (state.reader !== 'fast' && !rewrites(plan)) state.reader = reader;
      onRead(found.size);
      recount();
      return batch.filter((row) => !found.has(row));
    }).finally(close);
  }

  const isReady = () =>
    !state.counting &&
    state.ticking === 0 &&
    (state.choices.withoutReading || (state.reading?.state.status === 'done' && !state.asking));

  /** What the plan warns of and has typed. With a row left out, it no longer takes every key. */
  function asks(): Pick<KeyPlan, 'typedConfirmation' | 'warnings'> {
    const { delete: deletes, 'breaks-json': broken } = state.tally?.groups ?? {};
    const takesAll = deletes?.chosen === deletes?.all;
    const warnings = plan.warnings.filter((it) => takesAll || it !== EVERY_KEY);
    if (broken?.chosen) {
      warnings.push(danger(`${formatQuantity(broken.chosen, 'value')} will no longer be JSON.`));
    }
    return { typedConfirmation: takesAll ? plan.typedConfirmation : null, warnings };
  }

  /** Gives rows their tick, or takes it away. */
  function include(rows: Iterable<number>, included: boolean): void {
    for (const row of rows) leftOut[row] = Number(!included);
    state.edits++;
    recount();
  }

  recount();
  startReading();

  return {
    plan,
    state,

    /** Whether Confirm may be offered. */
    isReady,
    asks,
    include,
    ...createTickCounter(leftOut, (row) => operationAt(row)),

    row(row: number): PreviewRow {
      const [operation, finding] = [operationAt(row), findings.get(row)];
      const { value } = operation;
      const start =
        value?.from === 'file' && value.start !== undefined ? { after: value.start } : undefined;
      return {
        operation,
        group: groupOf(operation, finding),
        isOptional: isOptional(operation),
        isLeftOut: leftOut[row] === 1,
        line: finding?.line ?? start,
        failure: finding?.verdict === 'unknown' ? finding.reason : undefined,
      };
    },

    choose(changed: Partial<Omit<Choices, 'withoutReading'>>): void {
      Object.assign(state.choices, changed);
      state.edits++;
      recount();
      if (changed.skipExisting !== undefined && !state.choices.withoutReading) startReading();
    },

    /** As `include`, for a whole group or branch. Confirm waits until its rows are found. */
    async includeWhere(matches: (row: number) => boolean, included: boolean): Promise<void> {
      state.ticking++;
      const pace = { clock: kv.clock, signal: lifetime.signal };
      include(
        await findRows(plan.size, { matches }, pace).catch(recoverWith([], 'cancelled')),
        included,
      );
      state.ticking--;
    },

    /** Agrees to the reading that was asked about, or takes up one that was declined or stopped. */
    read(reader?: Reader): void {
      const isRedone = reader === 'exact' && state.reader === 'fast';
      if (isRedone) findings.clear();
      if (isRedone || state.choices.withoutReading) {
        Object.assign(state.choices, { withoutReading: false, undo: plan.kind !== 'export' });
        state.reader = isRedone ? null : state.reader;
        recount();
      }
      agreed = reader ?? offered;
      startReading();
    },

    /**
     * What is not read by now is replaced unseen, and kept for Undo only if the run reads it
     * anyway.
     */
    goOnWithoutReading(): void {
      state.reading?.stop();
      state.asking = null;
      const readsAnyway = !!plan.wasCompared || plan.kind === 'rename' || rewrites(plan);
      Object.assign(state.choices, {
        withoutReading: true,
        undo: state.choices.undo && readsAnyway,
      });
      recount();
    },

    /** Reads one row exactly, for its diff. The plan then expects what that showed. */
    async open(row: number, through: Kv = kv): Promise<KeyChange> {
      const { read, close } = createRowReader(through, plan, [row], 'exact');
      const found = (await read([row], { always: true }).finally(close)).get(row);
      if (found && found.finding.verdict !== 'unknown' && plan.kind !== 'export') {
        keep(row, found.finding);
        state.edits++;
        recount();
      }
      if (!found?.change)
        throw new KvError('invalid', found?.finding.reason ?? 'This key could not be read.');
      return found.change;
    },

    /** Resolves once nothing is being read or counted. */
    async rested(): Promise<void> {
      while (counting ?? (state.reading && isAtWork(state.reading.state))) {
        await Promise.all([counting, state.reading?.rested()]);
      }
    },

    /** The plan as it stands. No later choice or reading changes it. */
    confirm(): { plan: KeyPlan; options: Pick<RunOptions, 'undo'> } {
      refuse(isReady() ? (state.tally?.problem ?? null) : 'The preview is not complete yet');
      const choices = { ...state.choices };
      const operation = reviewed(plan, {
        findings: new Map(findings),
        leftOut: leftOut.slice(),
        choices,
      });
      return { plan: { ...plan, ...asks(), operation }, options: { undo: choices.undo } };
    },

    /** For the preview of a plan that begins with the same rows. */
    soFar(): Options['earlier'] {
      const { withoutReading, undo } = state.choices;
      const choices = { ...state.choices, withoutReading: false, undo: undo || withoutReading };
      return { findings, leftOut, choices, reader: state.reader };
    },

    close(): void {
      lifetime.abort();
      state.reading?.stop();
    },
  };
}

// Between planning and Confirm: reads what a bulk plan would replace, takes the user's choices,
// and gives the plan that the two make together.

import { proxy, ref } from 'valtio/vanilla';
import { isAtWork, startJob, type Job } from '../jobs/job';
import { KvError, recoverWith, refuse } from '../model/kv-error';
import { addCosts, forecast, readingCost, type Forecast } from '../store/forecast';
import { outwaitForgotten } from '../store/list-keys';
import { readInBatches } from '../store/read-in-batches';
import { readersFor, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { createBreather, ROWS_PER_BREATH } from '../time/slicing';
import { sleep } from '../time/wait';
import type { RunOptions } from './executor/run';
import { branchTotals, findRows, visitRows, type Pace } from './find-rows';
import {
  createRowReader,
  MAX_ROWS_WITH_A_LINE,
  targetNeedsReading,
  type Finding,
} from './findings';
import { JOURNAL_WEIGHT_PER_KEY, MAX_JOURNAL_WEIGHT } from './journal';
import { isCarriedOut, readsSource, type KeyChange } from './operation';
import type { KeyPlan, Operation } from './plan';
import { EVERY_KEY } from './planners/plan-selection';
import { groupOf, GROUPS, LEFT_OUT, reviewed, type Choices, type Group } from './reviewed-rows';
import { tallyPlan, type Tally } from './tally';
import type { ValueLine } from './value-line';

/** Reading goes ahead unasked below both. The second holds for an account not known to be paid. */
const ASK_ABOVE = { seconds: 60, reads: 10_000 };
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

export type PreviewTally = Tally & {
  /** Every row, and those that will be carried out, by group. */
  groups: Record<Group, { all: number; chosen: number }>;
  /** Rows that would meet a key that exists. */
  existing: number;
  /** Rows that lack only their tick. */
  leftOut: number;
  /** As it was counted. It is far cheaper than `row`, for going through a million. */
  groupAt(row: number): Group;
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
  /** The reader that rows have come through, if any have. */
  reader: Reader | null;
};

export type Preview = ReturnType<typeof openPreview>;

const emptyGroups = () =>
  Object.fromEntries(
    GROUPS.map((group) => [group, { all: 0, chosen: 0 }]),
  ) as PreviewTally['groups'];

/** `isPaid` says that the user has marked the account as on a paid plan. */
export function openPreview(kv: Kv, plan: KeyPlan, { isPaid = false } = {}) {
  const findings = new Map<number, Finding>();
  const leftOut = new Uint8Array(plan.size);
  const life = new AbortController();
  const state = proxy<PreviewState>({
    choices: {
      skipExisting: plan.skipsExisting ?? false,
      writeSame: false,
      withoutReading: false,
      undo: plan.kind !== 'export' && plan.size * JOURNAL_WEIGHT_PER_KEY < MAX_JOURNAL_WEIGHT,
    },
    tally: null,
    counting: true,
    ticking: 0,
    edits: 0,
    asking: null,
    isCostly: false,
    reading: null,
    reader: null,
  });
  /** The reader that the user agreed to, where they were asked. */
  let agreed: Reader | undefined;
  /** The reader that the last reading used, or asked about. */
  let offered: Reader | undefined;
  let lines = 0;
  let counting: Promise<void> | null = null;
  let isStale = false;

  const current = () => reviewed(plan, { findings, leftOut, choices: { ...state.choices } });
  let operationAt = current();
  const mayBeFast = () =>
    [plan.namespace, plan.source].every((it) => !it || kv.store.habits.readsFast(it));

  async function countOnce(): Promise<PreviewTally> {
    const groups = emptyGroups();
    const groupCodes = new Uint8Array(plan.size);
    let [existing, unticked] = [0, 0];
    const visit = (operation: Operation, row: number) => {
      const group = groupOf(operation, findings.get(row));
      const counts = groups[group];
      groupCodes[row] = GROUPS.indexOf(group);
      unticked += Number(operation.skip === LEFT_OUT);
      counts.all++;
      counts.chosen += Number(isCarriedOut(operation));
      existing += Number(operation.value !== undefined && operation.expects !== null);
    };
    const counted = { ...plan, operation: operationAt };
    const tally = await tallyPlan({ ...kv, signal: life.signal }, counted, {
      undo: state.choices.undo,
      visit,
    });
    return {
      ...{ ...tally, groups, existing, leftOut: unticked },
      readers: mayBeFast() ? tally.readers : ['exact'],
      groupAt: (row) => GROUPS[groupCodes[row]!]!,
    };
  }

  async function countUntilCurrent(): Promise<void> {
    while (isStale && !life.signal.aborted) {
      isStale = false;
      const startedAt = kv.clock.now();
      state.tally = ref(await countOnce());
      // While rows keep arriving, counting takes no more than a fifth of the time.
      const isReading = state.reading && isAtWork(state.reading.state);
      if (isStale && isReading)
        await sleep(kv.clock, 4 * (kv.clock.now() - startedAt), life.signal);
    }
  }

  function recount(): void {
    [isStale, state.counting, operationAt] = [true, true, current()];
    counting ??= countUntilCurrent()
      .catch((error: unknown) => {
        if (!life.signal.aborted) throw error;
      })
      .finally(() => {
        [counting, state.counting] = [null, false];
        if (isStale && !life.signal.aborted) recount();
      });
  }

  function keep(row: number, finding: Finding): void {
    const wantsLine =
      finding.line && (finding.verdict !== 'same' || plan.size <= MAX_ROWS_WITH_A_LINE);
    findings.set(
      row,
      wantsLine && lines++ < MAX_ROWS_WITH_A_LINE ? finding : { ...finding, line: undefined },
    );
  }

  /** The rows to read. Where they are few, so are new keys whose value is not in hand. */
  async function findUnread(through: Kv): Promise<{ rows: number[]; reads: number }> {
    const breathe = createBreather(through.clock, through.signal);
    const needed = { rows: [] as number[], reads: 0 };
    const extra = { rows: [] as number[], reads: 0 };
    for (let row = 0; row < plan.size; row++) {
      if (row % ROWS_PER_BREATH === 0) await breathe();
      if (findings.has(row)) continue;
      const operation = plan.operation(row);
      const { action, expects, inDoubt } = operation;
      const isSkipped = state.choices.skipExisting && action === 'put' && expects && !inDoubt;
      if (!isCarriedOut(operation) || isSkipped) continue;
      const isNeeded = targetNeedsReading(operation);
      const reads = Number(isNeeded || !!plan.wasCompared) + Number(readsSource(operation));
      const list = isNeeded ? needed : extra;
      const isWorthIt =
        isNeeded || (action === 'put' && reads > 0 && readersFor(extra.reads).length === 1);
      if (isWorthIt) [list.reads] = [list.reads + reads, list.rows.push(row)];
    }
    const reads = needed.reads + extra.reads;
    if (readersFor(reads).length > 1) return needed;
    return { rows: [...needed.rows, ...extra.rows].sort((a, b) => a - b), reads };
  }

  /** Each key is read for the preview, and again by the run that replaces it. */
  function costOfReading(reads: number, reader: Reader): Forecast {
    const once = readingCost(reads, reader);
    return forecast(addCosts(once, once), plan.namespace);
  }

  function startReading(): void {
    state.reading?.stop();
    state.asking = null;
    const job = startJob(kv, {
      long: true,
      requestsAtOnce: REQUESTS_AT_ONCE,
      progress: { read: 0, toRead: 0 },
      async work({ kv: paced }, { progress }) {
        const { rows, reads } = await findUnread(paced);
        const reader = mayBeFast() ? (agreed ?? readersFor(reads).at(-1)!) : 'exact';
        offered = reader;
        const cost = costOfReading(reads, reader);
        const isFew = readersFor(reads).length === 1;
        const isCostly = cost.seconds > ASK_ABOVE.seconds || (!isPaid && reads > ASK_ABOVE.reads);
        if (isCostly && !isFew && agreed !== reader) {
          return void (state.asking = ref({ keys: rows.length, reader, forecast: cost }));
        }
        state.isCostly ||= isCostly && !isFew;
        Object.assign(progress, { read: 0, toRead: rows.length });
        if (rows.length === 0) return;
        for (const namespace of [plan.namespace, plan.source]) {
          if (namespace) await outwaitForgotten(paced, namespace);
        }
        await readRows(paced, rows, reader, (count) => (progress.read += count));
      },
    });
    state.reading = ref(job);
    void job.rested().then(() => {
      if (job.state.error?.kind !== 'inexact' || life.signal.aborted) return;
      // What came through the fast reader cannot be trusted. Exact reading may have to be asked for.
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
      for (const [row, { finding }] of found) keep(row, finding);
      if (state.reader !== 'fast') state.reader = reader;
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
    const { all = 0, chosen = 0 } = state.tally?.groups.delete ?? {};
    if (chosen === all)
      return { typedConfirmation: plan.typedConfirmation, warnings: plan.warnings };
    return { typedConfirmation: null, warnings: plan.warnings.filter((it) => it !== EVERY_KEY) };
  }

  const isOptional = (operation: Operation) =>
    isCarriedOut(operation) || operation.skip === LEFT_OUT;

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
      const pace = { clock: kv.clock, signal: life.signal };
      include(
        await findRows(plan.size, { matches }, pace).catch(recoverWith([], 'cancelled')),
        included,
      );
      state.ticking--;
    },

    /** Of the matching rows that have a tick to give or take. */
    async countTicks(matches: (row: number) => boolean, pace: Pace) {
      const ticks = { ticked: 0, leftOut: 0 };
      await visitRows(plan.size, pace, (row) => {
        if (matches(row) && isOptional(operationAt(row)))
          ticks[leftOut[row] ? 'leftOut' : 'ticked']++;
        return true;
      });
      return ticks;
    },

    /** The branches of such rows, with how many of each are left out. */
    async branches(pace: Pace) {
      const nameOf = (row: number) => {
        const operation = operationAt(row);
        return isOptional(operation) ? operation.name : null;
      };
      const totals = await branchTotals(plan.size, nameOf, pace);
      const branches = totals.map((total) => ({ ...total, leftOut: 0 }));
      await visitRows(plan.size, pace, (row) => {
        const name = leftOut[row] ? nameOf(row) : null;
        const branch = name && branches.find(({ prefix }) => name.startsWith(prefix ?? ''));
        if (branch) branch.leftOut++;
        return true;
      });
      return branches;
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

    /** What is not read by now is replaced unseen, and kept for Undo only if the run reads it anyway. */
    goOnWithoutReading(): void {
      state.reading?.stop();
      state.asking = null;
      const readsAnyway = !!plan.wasCompared || plan.kind === 'rename';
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
        findings.set(row, found.finding);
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

    close(): void {
      life.abort();
      state.reading?.stop();
    },
  };
}

// A plan's operations as its preview leaves them: expecting what was read, less what was left out.

import type { Kv } from '../store/store';
import { visitRows, type Pace } from '../time/slicing';
import { branchTotals } from './find-rows';
import type { Finding } from './findings';
import { isCarriedOut, SAME, usesOwnRecord } from './operation';
import type { KeyPlan, Operation } from './plan';
import { mayRunFast } from './read-places';
import { BINARY, rewriteOf } from './rewrite';
import { tallyPlan, type Tally } from './tally';

export type Choices = {
  skipExisting: boolean;
  /** Write the keys that seem to hold their value already, since a fast reading can be wrong. */
  writeSame: boolean;
  withoutReading: boolean;
  undo: boolean;
};

/**
 * `overwrite` is a key that exists, or may, and whose value was not read. `unread` is left alone,
 * since only its value could say what is to change.
 */
export const GROUPS = [
  'breaks-json',
  'changed',
  'overwrite',
  'new',
  'delete',
  'export',
  'held-back',
  'skipped',
  'same',
  'unread',
] as const;
export type Group = (typeof GROUPS)[number];

const LEFT_OUT = 'Left out by you';
const NOT_READ = 'Its value was not read';
const EXISTS = 'Already exists';
const ONLY_COPY = 'Kept, since its old name is not being restored';

export type Reviewed = {
  findings: ReadonlyMap<number, Finding>;
  leftOut: Uint8Array;
  choices: Choices;
};

export function reviewed(
  plan: KeyPlan,
  { findings, leftOut, choices }: Reviewed,
): KeyPlan['operation'] {
  function withFinding(operation: Operation, { verdict, expects, source, reason }: Finding): void {
    if (verdict === 'skipped') operation.skip = reason;
    else if (verdict === 'held-back') operation.heldBack = reason;
    if (expects === undefined) return;
    Object.assign(operation, { expects, inDoubt: false });
    if (operation.source && source !== undefined)
      operation.source = { ...operation.source, expects: source };
  }

  function skipOf(operation: Operation, finding: Finding | undefined): string | undefined {
    const { action, value, expects, inDoubt } = operation;
    const isSame = finding?.verdict === 'same';
    // A move whose copy is there already has only its source left to delete.
    if (action === 'move' && isSame) return undefined;
    if (choices.skipExisting && value && expects && !inDoubt) return EXISTS;
    return isSame && !choices.writeSame ? SAME : undefined;
  }

  return function operationAt(row) {
    const operation = plan.operation(row);
    if (!isCarriedOut(operation)) return operation;
    const finding = findings.get(row);
    if (finding) withFinding(operation, finding);
    if (rewriteOf(operation)?.part === 'value') {
      if (!finding) operation.skip = NOT_READ;
      else if (finding.verdict === 'unknown') operation.heldBack = finding.reason ?? NOT_READ;
    }
    if (!isCarriedOut(operation)) return operation;

    const { action, needs, expects, inDoubt } = operation;
    const mayGoUnseen =
      !finding && !plan.wasCompared && action !== 'move' && !usesOwnRecord(operation);
    if (choices.skipExisting && inDoubt) operation.expects = null;
    else if (choices.withoutReading && mayGoUnseen && (expects || inDoubt))
      operation.anyVersion = true;

    const needed = typeof needs === 'number' ? operationAt(needs) : null;
    const isStranded = needed && !isCarriedOut(needed) && needed.skip !== SAME;
    // No row will look at an old name that was the same, and it may be gone by the time of the run.
    if (needed?.skip === SAME) {
      operation.source = {
        namespace: needed.namespace,
        name: needed.name,
        expects: needed.expects,
      };
    }
    operation.skip =
      skipOf(operation, finding) ?? (leftOut[row] ? LEFT_OUT : isStranded ? ONLY_COPY : null);
    return operation;
  };
}

/** A row that is left out stays in its group, so that it can be ticked again. */
export function groupOf(operation: Operation, finding: Finding | undefined): Group {
  const { action, value, skip, heldBack, expects, inDoubt } = operation;
  if (heldBack) return 'held-back';
  if (skip === SAME) return 'same';
  if (skip && skip !== LEFT_OUT) return skip === NOT_READ ? 'unread' : 'skipped';
  if (finding?.breaksJson) return 'breaks-json';
  if (action === 'export' || action === 'delete') return action;
  const verdict = finding?.verdict;
  if (verdict === 'same' || verdict === 'changed' || verdict === 'new') return verdict;
  if (value?.from === 'itself') return 'changed';
  return expects || inDoubt ? 'overwrite' : 'new';
}

/** Its tick alone decides whether it is carried out. */
export const isOptional = (operation: Operation) =>
  isCarriedOut(operation) || operation.skip === LEFT_OUT;

/**
 * How the ticks stand among many rows of a preview. `leftOut` has a 1 for each that lacks its tick.
 */
export function createTickCounter(leftOut: Uint8Array, operationAt: (row: number) => Operation) {
  function nameOf(row: number): string | null {
    const operation = operationAt(row);
    return isOptional(operation) ? operation.name : null;
  }

  return {
    /** Of the matching rows that have a tick to give or take. */
    async countTicks(matches: (row: number) => boolean, pace: Pace) {
      const ticks = { ticked: 0, leftOut: 0 };
      await visitRows(leftOut.length, pace, (row) => {
        if (matches(row) && nameOf(row) !== null) ticks[leftOut[row] ? 'leftOut' : 'ticked']++;
        return true;
      });
      return ticks;
    },

    /** The branches of such rows, with how many of each are left out. */
    async branches(pace: Pace) {
      const totals = await branchTotals(leftOut.length, nameOf, pace);
      const branches = totals.map((total) => ({ ...total, leftOut: 0 }));
      await visitRows(leftOut.length, pace, (row) => {
        const name = leftOut[row] ? nameOf(row) : null;
        const branch = name && branches.find(({ prefix }) => name.startsWith(prefix ?? ''));
        if (branch) branch.leftOut++;
        return true;
      });
      return branches;
    },
  };
}

export type PreviewTally = Tally & {
  /** Every row, and those that will be carried out, by group. */
  groups: Record<Group, { all: number; chosen: number }>;
  /** Rows that would meet a key that exists. */
  existing: number;
  /** Rows that lack only their tick. */
  leftOut: number;
  /** Values that cannot be rewritten, as they are not text. */
  binary: number;
  /** As it was counted. It is far cheaper than a preview's `row`, for going through a million. */
  groupAt(row: number): Group;
};

/** Counts a plan as its preview has it, in one pass. */
export async function tallyPreview(
  kv: Kv,
  plan: KeyPlan,
  findings: ReadonlyMap<number, Finding>,
  undo: boolean,
): Promise<PreviewTally> {
  const groups = Object.fromEntries(
    GROUPS.map((group) => [group, { all: 0, chosen: 0 }]),
  ) as PreviewTally['groups'];
  const groupCodes = new Uint8Array(plan.size);
  const counts = { existing: 0, leftOut: 0, binary: 0 };

  function visit(operation: Operation, row: number): void {
    const group = groupOf(operation, findings.get(row));
    groupCodes[row] = GROUPS.indexOf(group);
    groups[group].all++;
    groups[group].chosen += Number(isCarriedOut(operation));
    counts.existing += Number(operation.value !== undefined && operation.expects !== null);
    counts.leftOut += Number(operation.skip === LEFT_OUT);
    counts.binary += Number(operation.skip === BINARY);
  }

  const tally = await tallyPlan(kv, plan, { undo, visit });
  return {
    ...tally,
    ...counts,
    groups,
    readers: mayRunFast(kv, plan) ? tally.readers : ['exact'],
    groupAt: (row) => GROUPS[groupCodes[row]!]!,
  };
}

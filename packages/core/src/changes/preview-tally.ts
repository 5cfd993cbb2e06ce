import type { Kv } from '../store/store';
import type { Finding } from './findings';
import { isCarriedOut } from './operation';
import type { KeyPlan, Operation } from './plan';
import { mayRunFast } from './read-places';
import { groupOf, GROUPS, LEFT_OUT, type Group } from './reviewed-rows';
import { BINARY } from './rewrite';
import { tallyPlan, type Tally } from './tally';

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

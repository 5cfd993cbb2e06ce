import { branchTotals, visitRows, type Pace } from './find-rows';
import { isCarriedOut } from './operation';
import type { Operation } from './plan';
import { LEFT_OUT } from './reviewed-rows';

/** Its tick alone decides whether it is carried out. */
export const isOptional = (operation: Operation) =>
  isCarriedOut(operation) || operation.skip === LEFT_OUT;

/** How the ticks stand among many rows of a preview. `leftOut` has a 1 for each that lacks its tick. */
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

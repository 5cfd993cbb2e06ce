import type { BulkFileWriter } from '../../files/bulk-file-writer';
import { refuse, toKvError } from '../../model/kv-error';
import type { Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import type { Journal } from '../journal';
import type { KeyPlan } from '../plan';
import { mayRunFast } from '../read-places';
import { changeKeys, WAITS_FOR_OTHERS } from './change-keys';
import { readLostKeys, uncertaintyOf } from './lost-writes';
import type { Outcomes } from './outcomes';
import type { Executor } from './run';
import { createRunLog } from './run-log';

const DISTRUSTED = 'Written from a bulk read, and those then failed their check';

type Options = {
  reader: Reader;
  file: BulkFileWriter | undefined;
  journal: Journal;
  keepsUndo: () => boolean;
};

/** A plan of keys, as a run sees it. */
export function createKeyExecutor(
  kv: Kv,
  plan: KeyPlan,
  outcomes: Outcomes,
  options: Options,
): Executor {
  const { file, journal, keepsUndo } = options;
  const log = createRunLog(kv, plan, outcomes, { journal, keepsUndo });
  const notes = { fastRows: new Uint8Array(plan.size), usedBulk: false, keepsMarks: false };
  const reader = (): Reader => (mayRunFast(kv, plan) ? options.reader : 'exact');

  /** A file can be made again. Keys that were written can only be reviewed again. */
  async function distrustFastReads({ afterUse }: { afterUse?: boolean }): Promise<void> {
    await file?.reset();
    for (const row of outcomes.rowsWith('done')) {
      if (file) outcomes.set(row, 'not-attempted');
      else if (afterUse && notes.fastRows[row]) outcomes.set(row, 'unconfirmed', DISTRUSTED);
    }
    notes.usedBulk &&= !file;
  }

  function reopenFailed(): void {
    const waited = outcomes
      .rowsWith('held-back')
      .filter((row) => outcomes.reason(row) === WAITS_FOR_OTHERS);
    for (const row of [...outcomes.rowsWith('failed'), ...waited]) log.settle(row, 'not-attempted');
  }

  return {
    async carryOut(turn, abandon) {
      // A plan that is held back whole is also taken up whole.
      if (!plan.bulk) reopenFailed();
      refuse(plan.kind === 'export' && !file ? 'An export needs a file' : null);
      const carryOut = () =>
        changeKeys(turn, { plan, log, reader: reader(), file, abandon, notes });
      try {
        await carryOut().catch(async (thrown: unknown) => {
          const error = toKvError(thrown);
          if (error.kind !== 'inexact') throw error;
          await distrustFastReads(error);
          await carryOut();
        });
      } finally {
        await file?.close();
      }
    },

    doubt: () => uncertaintyOf(log),
    readLost: (through) => readLostKeys(through, log),

    openRows: () =>
      outcomes.counts['not-attempted'] + [...log.lostWrites.keys()].filter(log.isOpen).length,
    reopenFailed,

    describe: () => ({
      halfMoved: log.copies.size,
      reader: reader(),
      usedBulk: notes.usedBulk,
      mayHaveLostMarks: notes.usedBulk && !notes.keepsMarks,
    }),
    changes: () => journal.entries(keepsUndo() ? log.maybeReplaced() : [], !plan.bulk),
  };
}

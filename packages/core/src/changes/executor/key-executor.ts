import type { BulkFileWriter } from '../../files/bulk-file-writer';
import { refuse, toKvError } from '../../model/kv-error';
import type { Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import type { Journal } from '../journal';
import type { KeyPlan } from '../plan';
import { mayRunFast } from '../read-places';
import { createBooks } from './books';
import { changeKeys, WAITS_FOR_OTHERS } from './change-keys';
import type { Ledger } from './ledger';
import type { Executor } from './run';
import { readLostKeys, uncertaintyOf } from './settle-lost';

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
  ledger: Ledger,
  options: Options,
): Executor {
  const { file, journal, keepsUndo } = options;
  const books = createBooks(kv, plan, ledger, { journal, keepsUndo });
  const notes = { fastRows: new Uint8Array(plan.size), usedBulk: false, keepsMarks: false };
  const reader = (): Reader => (mayRunFast(kv, plan) ? options.reader : 'exact');

  /** A file can be made again. Keys that were written can only be reviewed again. */
  async function distrustFastReads({ afterUse }: { afterUse?: boolean }): Promise<void> {
    await file?.reset();
    for (const row of ledger.rowsWith('done')) {
      if (file) ledger.set(row, 'not-attempted');
      else if (afterUse && notes.fastRows[row]) ledger.set(row, 'unconfirmed', DISTRUSTED);
    }
    notes.usedBulk &&= !file;
  }

  function reopenFailed(): void {
    const waited = ledger
      .rowsWith('held-back')
      .filter((row) => ledger.reason(row) === WAITS_FOR_OTHERS);
    for (const row of [...ledger.rowsWith('failed'), ...waited]) books.settle(row, 'not-attempted');
  }

  return {
    async carryOut(turn, abandon) {
      // A plan that is held back whole is also taken up whole.
      if (!plan.bulk) reopenFailed();
      refuse(plan.kind === 'export' && !file ? 'An export needs a file' : null);
      const carryOut = () =>
        changeKeys(turn, { plan, books, reader: reader(), file, abandon, notes });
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

    doubt: () => uncertaintyOf(books),
    readLost: (through) => readLostKeys(through, books),

    openRows: () =>
      ledger.counts['not-attempted'] + [...books.doubts.keys()].filter(books.isOpen).length,
    reopenFailed,

    describe: () => ({
      halfMoved: books.copies.size,
      reader: reader(),
      usedBulk: notes.usedBulk,
      mayHaveLostMarks: notes.usedBulk && !notes.keepsMarks,
    }),
    changes: () => journal.entries(keepsUndo() ? books.maybeReplaced() : [], !plan.bulk),
  };
}

import pLimit from 'p-limit';
import type { BulkRow } from '../files/bulk-file';
import { readBulkFile } from '../files/read-bulk-file';
import { valueSize, type KeyWrite } from '../model/key-record';
import { KvError } from '../model/kv-error';
import type { Kv } from '../store/store';
import { createYielder } from '../time/slicing';
import type { FileValue, KeyPlan } from './plan';

/** How much of the file one pass collects, where rows are wanted in another order than its own. */
const MAX_HELD_BYTES = 32 * 1024 * 1024;
const BYTES_PER_ROW = 250;

const fileChanged = () =>
  new KvError('invalid', 'The file has changed since the preview. Pick it again.');

const isAsPlanned = (record: KeyWrite, name: string, value: FileValue) =>
  record.name === name &&
  record.metadata === value.metadata &&
  record.expiration === value.expiration &&
  record.ttl === value.ttl &&
  valueSize(record) === value.size;

/**
 * Gives the records of a plan's file, for rows that are asked for in the order of `ordered`.
 * In the file's own order that takes one pass and holds nothing.
 */
export function createFileRows(
  kv: Kv,
  plan: Pick<KeyPlan, 'file' | 'operation'>,
  ordered: readonly number[],
) {
  const yieldToScreen = createYielder(kv.clock, kv.signal);
  const inTurn = pLimit(1);
  /** The plan's rows that a pass looks out for, by their row in the file. */
  const wanted = new Map<number, number>();
  const loaded = new Map<number, KeyWrite>();
  let planned = 0;
  let pass: AsyncGenerator<BulkRow[]> | undefined;
  let batch: BulkRow[] = [];
  let at = 0;
  let passed = 0;

  function valueOf(row: number): FileValue | undefined {
    const { value } = plan.operation(row);
    return value?.from === 'file' ? value : undefined;
  }

  function wantMore(): void {
    for (let bytes = 0; bytes < MAX_HELD_BYTES && planned < ordered.length; planned++) {
      const value = valueOf(ordered[planned]!);
      if (value) wanted.set(value.row, ordered[planned]!);
      bytes += BYTES_PER_ROW + (value?.size ?? 0);
    }
  }

  async function readUpTo(last: number): Promise<void> {
    while (passed < last) {
      if (at === batch.length) {
        await yieldToScreen();
        const next = await (pass ??= readBulkFile(plan.file!)).next();
        if (next.done) throw fileChanged();
        [batch, at] = [next.value, 0];
        continue;
      }
      const item = batch[at++]!;
      const row = wanted.get((passed = item.row));
      if (row === undefined) continue;
      const { name, value } = plan.operation(row);
      if ('problem' in item || !isAsPlanned(item.record, name, value as FileValue))
        throw fileChanged();
      wanted.delete(passed);
      loaded.set(row, item.record);
    }
  }

  async function close(): Promise<void> {
    await pass?.return(undefined);
    [pass, batch, at, passed] = [undefined, [], 0, 0];
  }

  return {
    close: () => inTurn(close),

    /** Hands each item its record, which is then no longer held here. */
    fill: (items: { row: number; fromFile?: KeyWrite }[]) =>
      inTurn(async () => {
        if (!plan.file) return;
        let [first, last] = [Infinity, 0];
        for (const { row, fromFile } of items) {
          const value = fromFile || loaded.has(row) ? undefined : valueOf(row);
          if (!value) continue;
          if (!wanted.has(value.row)) wantMore();
          wanted.set(value.row, row);
          [first, last] = [Math.min(first, value.row), Math.max(last, value.row)];
        }
        if (first <= passed) await close();
        await readUpTo(last);
        for (const item of items) {
          item.fromFile ??= loaded.get(item.row);
          loaded.delete(item.row);
        }
      }),
  };
}

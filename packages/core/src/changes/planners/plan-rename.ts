import type { Api } from '../../cloudflare/api';
import { sameRecord } from '../../model/key-record';
import type { Namespace } from '../../model/namespace';
import { readKey } from '../../store/read-key';
import { definePlan, within } from '../define-plan';
import type { Plan } from '../plan';
import { toStep, type Step } from '../runner/key-sender';
import { onFreshReads, type FreshReads } from '../runner/on-fresh-reads';
import type { Work } from '../runner/work';
import { copyRow, type KeyCopy } from './copy-rows';
import { EXISTS, withExistingChoice } from './find-existing';
import { listCopies } from './list-copies';
import { deleteRow } from './plan-delete-keys';
import type { Selection } from './selection';
import { GONE } from './stream-values';

// Each key is two rows, so that the summary can tell a copy from a move: the write of its new
// name, then the delete of its old one.
const isDeleteRow = (row: number) => row % 2 === 1;
const keyOf = (row: number) => Math.floor(row / 2);

type Move = { put: Step | null; removal: Step };

async function prepareMove(
  { api, ledger }: Work,
  namespace: Namespace,
  { entry, name, existing }: KeyCopy,
  removalRow: number,
  fresh: FreshReads,
): Promise<Move | null> {
  const putRow = removalRow - 1;
  const putOutcome = ledger.outcome(putRow);
  if (putOutcome === 'failed') return null;
  const mayExist = existing || putOutcome !== 'not-attempted';
  const copy = mayExist ? (await readKey(api, namespace, name, fresh.maxBytes)).record : null;
  const record = await fresh.read(namespace, entry.name);

  if (!record) {
    if (ledger.outcome(removalRow) === 'unconfirmed') ledger.settle([removalRow], 'done');
    else ledger.settle([putRow, removalRow], 'skipped', GONE);
    return null;
  }
  const removal = toStep(removalRow, entry.name, null, record);
  if (sameRecord(copy, record)) {
    if (ledger.isOpen(putRow)) ledger.settle([putRow], 'done');
    return { put: null, removal };
  }
  if (putOutcome === 'skipped') {
    ledger.settle([removalRow], 'skipped', 'Kept: it has no identical copy under its new name');
    return null;
  }
  // The source has changed since it was copied, so that copy no longer counts.
  if (putOutcome === 'done') ledger.settle([putRow], 'unconfirmed');
  return { put: toStep(putRow, name, { ...record, name }, copy), removal };
}

async function writeMoves(work: Work, namespace: Namespace, moves: Move[], sendBy: number) {
  const { ledger } = work;
  await work.sendKeys(
    namespace,
    moves.flatMap(({ put }) => put ?? []),
    sendBy,
  );
  const removals = moves.flatMap(({ put, removal }) => {
    if (!put || ledger.outcome(put.row) === 'done') return removal;
    if (ledger.outcome(put.row) === 'skipped') {
      ledger.settle([removal.row], 'skipped', ledger.reason(put.row));
    }
    return [];
  });
  await work.sendKeys(namespace, removals, sendBy);
}

/**
 * Moves keys under another prefix, deleting each only once its copy is confirmed.
 * Unless the user says otherwise, a key whose new name holds something else stays, and so does that.
 */
export async function planRename(
  api: Api,
  input: Selection & { prefix: string; skipExisting?: boolean },
): Promise<Plan> {
  const { namespace } = input;
  const copies = await listCopies(api, { ...input, target: namespace });
  const now = api.serverNow();

  return withExistingChoice(copies.existingCount, input.skipExisting ?? true, (skipExisting) =>
    definePlan(api, {
      kind: 'rename',
      ...within(namespace),
      bulk: true,
      values: 'fresh',
      size: copies.size * 2,
      warnings:
        skipExisting && copies.existingCount > 0
          ? [
              {
                level: 'note',
                message:
                  'Where the new name exists, the old key is deleted only if the two are identical.',
              },
            ]
          : [],
      row(index) {
        const copy = copies.copyOf(keyOf(index));
        const put = copyRow(copy, now);
        const skip = copies.clashOf(keyOf(index)) ?? put.skip;
        if (isDeleteRow(index)) return { ...deleteRow(copy.entry), skip };
        return { ...put, skip: skip ?? (copy.existing && skipExisting ? EXISTS : null) };
      },
      carryOut: (work) =>
        onFreshReads(work, work.ledger.openRows().filter(isDeleteRow), {
          prepare: (row, fresh) =>
            prepareMove(work, namespace, copies.copyOf(keyOf(row)), row, fresh),
          write: (moves, sendBy) => writeMoves(work, namespace, moves, sendBy),
        }),
    }),
  );
}

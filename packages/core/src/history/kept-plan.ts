// A bulk plan as it is stored while it runs, and the plan that finishes it after a restart.

import type { JournalEntry } from '../changes/journal';
import { isCarriedOut, SAME } from '../changes/operation';
import {
  isKeyPlan,
  type KeyPlace,
  type KeyPlan,
  type OnProgress,
  type Operation,
  type Plan,
  type Transform,
} from '../changes/plan';
import { definePlan, listed } from '../changes/planners/define-plan';
import { findExisting, rowsByNameOf } from '../changes/planners/find-keys';
import { scanImport } from '../changes/planners/plan-import';
import type { BulkFile } from '../files/bulk-file';
import type { KeyWrite } from '../model/key-record';
import { refuse } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { matchesValue } from '../model/version';
import type { Kv } from '../store/store';
import type { Clock } from '../time/clock';
import { createYielder, visitRows } from '../time/slicing';

/** A larger plan is not stored. Starting its job again finishes it too. */
const MAX_ROWS = 200_000;
const MAX_BYTES = 40 * 1024 * 1024;
const ROWS_PER_PIECE = 2000;

/** What all the rows of a stored plan share. */
export type PlanNote = Pick<
  KeyPlan,
  'kind' | 'namespace' | 'source' | 'typedConfirmation' | 'finishBy'
> & {
  /** What the rows make of their keys' own records. */
  transform?: Transform;
  /** An import's file is not copied, so finishing asks for it again. */
  file?: Pick<BulkFile, 'name' | 'choices'>;
  pieces: number;
  bytes: number;
};

type StoredPlace = Pick<KeyPlace, 'name' | 'expects' | 'inDoubt'>;

export type StoredRow = StoredPlace & {
  action: Operation['action'];
  from?: 'source' | 'itself' | 'file';
  source?: StoredPlace;
  needs?: 'puts';
};

/** An export's file is lost with the app, and an Undo is finished by asking for it again. */
export const canBeFinished = (plan: Plan): plan is KeyPlan =>
  isKeyPlan(plan) &&
  plan.bulk &&
  plan.kind !== 'export' &&
  plan.kind !== 'undo' &&
  plan.size <= MAX_ROWS;

function toPlace({ name, expects, inDoubt }: KeyPlace): StoredPlace {
  return {
    name,
    expects: expects && { ...expects, name: undefined },
    inDoubt: inDoubt || undefined,
  };
}

/** Stores the rows that are to be carried out. `null` where they cannot all be. */
export async function storePlan(
  plan: KeyPlan,
  clock: Clock,
  write: (piece: number, text: string) => Promise<number>,
): Promise<PlanNote | null> {
  const { kind, namespace, source, typedConfirmation, finishBy, size } = plan;
  const file = plan.file && { name: plan.file.name, choices: plan.file.choices };
  const shared = { kind, namespace, source, typedConfirmation, finishBy, file };
  const note: PlanNote = { ...shared, pieces: 0, bytes: 0 };
  const yieldToScreen = createYielder(clock);

  for (let start = 0; start < size; start += ROWS_PER_PIECE) {
    const rows: StoredRow[] = [];
    for (let row = start; row < Math.min(start + ROWS_PER_PIECE, size); row++) {
      const operation = plan.operation(row);
      if (!isCarriedOut(operation)) continue;
      const { action, value, source: from, needs } = operation;
      if (value?.from === 'hand' || typeof needs === 'number') return null;
      if (value?.from === 'itself') note.transform = value.transform;
      const place = toPlace(operation);
      rows.push({ action, ...place, from: value?.from, source: from && toPlace(from), needs });
    }
    const bytes = await write(note.pieces++, JSON.stringify(rows));
    if (bytes === 0 || (note.bytes += bytes) > MAX_BYTES) return null;
    await yieldToScreen();
  }
  return note;
}

export type Unfinished = {
  note: PlanNote;
  rows: readonly StoredRow[];
  /** What the run wrote, or was about to. */
  entries: readonly JournalEntry[];
  file?: BulkFile;
  /** Gives a namespace as it is known now, since it may have a new title. */
  current?: (namespace: Namespace) => Namespace;
  onProgress?: OnProgress;
};

/** The value of each of the rows' keys in the file that has been picked again. */
async function valuesIn(kv: Kv, { rows, entries, file, onProgress }: Unfinished) {
  const written = new Map(entries.map(({ name, after }) => [name, after]));
  const differing = new Set<string>();
  function onRow(_: number, record: KeyWrite): void {
    const after = written.get(record.name);
    if (after && !matchesValue(after, record)) differing.add(record.name);
    else differing.delete(record.name);
  }
  const { index, rowsByName, invalid } = await scanImport(kv, file!, { onProgress, onRow });
  const invalidNames = new Set(invalid.map(({ name }) => name));

  for (const { from, name } of rows) {
    const refuseFile = (cause: string) =>
      refuse(`This is not the file that was imported: it ${cause} “${name}”.`);
    // The other rows are the deletes of keys that the first file did not name.
    if (from !== 'file' && (rowsByName.has(name) || invalidNames.has(name))) refuseFile('names');
    if (from === 'file' && !rowsByName.has(name)) refuseFile('lacks');
    if (differing.has(name)) refuseFile('has another value for');
  }
  return (name: string) => index.valueAt(rowsByName.get(name)!);
}

function asListed({ expects, inDoubt }: KeyPlace, stored: StoredPlace): KeyPlace['listed'] {
  if (expects) return { ...expects, size: stored.expects?.size };
  return inDoubt ? undefined : null;
}

/**
 * The same rows as were confirmed, expecting what they did then. So the preview shows a key that
 * the run has reached as the same, and holds back one that someone else has changed since.
 */
export async function planFinish(kv: Kv, unfinished: Unfinished): Promise<KeyPlan> {
  const { note, rows, entries, file, current = (it) => it, onProgress } = unfinished;
  const { kind, transform, typedConfirmation, finishBy } = note;
  const namespace = current(note.namespace);
  const source = note.source && current(note.source);
  const valueOf = file && (await valuesIn(kv, unfinished));
  const { placeAt } = await findExisting(kv, namespace, rowsByNameOf(rows), onProgress);
  const sourceNames = rows.map((row) => row.source ?? row);
  const hasSources = rows.some(({ from }) => from === 'source');
  const sources = hasSources
    ? await findExisting(kv, source ?? namespace, rowsByNameOf(sourceNames))
    : null;
  // Without a journal, a value that has changed may be the rewrite's own result.
  const mayRewriteTwice = transform?.name === 'rewrite' && entries.length === 0;
  const reached = new Map(entries.map((entry) => [entry.name, entry]));

  function toOperation(stored: StoredRow, row: number): Operation {
    const { action, name, from, needs } = stored;
    const now = placeAt(row, name);
    const entry = reached.get(name);
    const mayExist = now.expects !== null || !!now.inDoubt;
    const expected = stored.inDoubt ? (now.expects ?? stored.expects) : stored.expects;
    return {
      action,
      namespace,
      name,
      needs,
      expects: entry ? entry.before : expected,
      listed: asListed(now, stored),
      inDoubt: mayExist,
      isDoneIf: entry?.after,
      skip: action === 'delete' && !mayExist ? SAME : undefined,
      source: stored.source && {
        ...stored.source,
        namespace: source ?? namespace,
        listed: sources
          ? asListed(sources.placeAt(row, stored.source.name), stored.source)
          : undefined,
      },
      value:
        from === 'file'
          ? valueOf!(name)
          : from === 'itself'
            ? { from, transform: transform!, only: (mayRewriteTwice && expected) || undefined }
            : from && { from },
    };
  }

  const operations: Operation[] = [];
  await visitRows(rows.length, kv, (row) => {
    operations.push(toOperation(rows[row]!, row));
  });
  return definePlan(kv, {
    kind,
    namespace,
    source,
    file,
    finishBy,
    ...listed(operations),
    typedConfirmation: typedConfirmation && namespace.title,
    bulk: true,
    wasCompared: true,
  });
}

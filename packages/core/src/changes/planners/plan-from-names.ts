// What a file's names decide: the keys that it lists, and the keys that it does not.

import type { BulkFile } from '../../files/bulk-file';
import { readKeyNames } from '../../files/read-key-names';
import type { KeyEntry } from '../../model/key-entry';
import { toEntry } from '../../model/key-record';
import { isWholeNamespace, type NameScope } from '../../model/key-scope';
import { refuse } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { formatCount } from '../../model/text';
import { listKeys } from '../../store/list-keys';
import { createReader, readInBatches } from '../../store/reader';
import type { Kv } from '../../store/store';
import { bestKnown } from '../../store/weigh-answer';
import { createYielder, visitRows } from '../../time/slicing';
import type { InvalidRow, KeyPlan, OnProgress } from '../plan';
import { danger, definePlan } from './define-plan';
import { findExisting, listWhile, placeOf } from './find-keys';
import { tooManyRows } from './plan-import';
import { EVERY_KEY } from './plan-selection';

type FileInput = { namespace: Namespace; file: BulkFile; onProgress?: OnProgress };

/** As the app names its files, and as a download may have numbered them. */
const INCOMPLETE_EXPORT = /incomplete[^a-z]*(?:copy[^a-z]*)?\.\w+$/i;
const BACKUP_OF_A_RUN = /-backup-\d{4}-\d\d-\d\d-\d{4}\b/;

const ONLY_KEYS_AT_RISK = danger(
  'This file is the backup of one run. It holds only the keys that the run put at risk.',
);

async function findNamed(kv: Kv, { namespace, file, onProgress }: FileInput) {
  const yieldToScreen = createYielder(kv.clock, kv.signal);
  const report = (count: number) => onProgress?.({ step: 'reading-file', count, total: file.size });
  const rowsByName = new Map<string, number>();
  const invalid: InvalidRow[] = [];
  for await (const batch of readKeyNames(file, report)) {
    for (const item of batch) {
      if ('problem' in item) invalid.push(item);
      else if (!rowsByName.has(item.name)) rowsByName.set(item.name, rowsByName.size);
    }
    refuse(tooManyRows(rowsByName.size + invalid.length));
    await yieldToScreen();
  }
  const found = await findExisting(kv, namespace, rowsByName, onProgress);
  return { ...found, rowsByName, names: [...rowsByName.keys()], invalid };
}

/** Deletes the keys that a file of names or of records lists. */
export async function planDeleteNamed(kv: Kv, input: FileInput): Promise<KeyPlan> {
  const { namespace } = input;
  const { rowsByName, names, invalid, placeAt } = await findNamed(kv, input);
  const { isEveryKey } = await listWhile(kv, namespace, (name) => rowsByName.has(name));
  return definePlan(kv, {
    kind: 'delete-keys',
    namespace,
    bulk: true,
    invalid,
    size: names.length,
    typedConfirmation: isEveryKey ? namespace.title : null,
    warnings: isEveryKey ? [EVERY_KEY] : [],
    operation(row) {
      const place = placeAt(row, names[row]!);
      const skip = (place.expects ?? place.inDoubt) ? null : 'No such key';
      // A name beyond the listing may be a key, so the run looks at it as at one.
      return { action: 'delete', ...place, expects: place.expects ?? (skip ? null : {}), skip };
    },
  });
}

/** The keys that a file lists, for selecting them. `missing` counts its rows that name none. */
export async function findNamedKeys(kv: Kv, input: FileInput) {
  const { names, invalid, existing, placeAt } = await findNamed(kv, input);
  const entries: KeyEntry[] = [...existing.values()].map(toEntry);
  const unlisted = names.filter((name, row) => !existing.has(row) && placeAt(row, name).inDoubt);
  const reader = createReader(kv, input.namespace, { reader: 'fast', purpose: 'show' });
  await readInBatches(kv, unlisted, { reader: 'fast', readers: () => [reader] }, async (batch) => {
    const readings = await reader.read(batch.map((name) => ({ name })));
    for (const reading of readings) {
      if (reading?.kind === 'failed') throw reading.error;
      const record = reading?.kind === 'read' ? bestKnown(reading) : reading?.entry;
      if (record) entries.push(toEntry(record));
    }
    return batch.filter((_, at) => !readings[at]);
  });
  return { entries, missing: names.length - entries.length + invalid.length };
}

/** Why an import's file cannot say which keys are to go, or `null`. */
export function mirrorProblem(
  plan: Pick<KeyPlan, 'file' | 'invalid' | 'isWholeFile'>,
): string | null {
  const { file, invalid, isWholeFile } = plan;
  if (!isWholeFile) return 'This is only a part of the file.';
  if (INCOMPLETE_EXPORT.test(file?.name ?? '')) {
    return 'This file is an incomplete export, so a key that it lacks may belong.';
  }
  const nameless = invalid.find(({ name }) => name === null);
  return nameless
    ? `Row ${formatCount(nameless.row)} has no key name that can be read, so a key that the file lacks may belong.`
    : null;
}

/**
 * An import that also deletes the keys of `scope` that no row names, whether that row is valid or
 * not. Its first rows are the import's own, and the deletes wait for them.
 */
export async function planMirror(
  kv: Kv,
  imported: KeyPlan,
  scope: NameScope,
  onProgress?: OnProgress,
): Promise<KeyPlan> {
  refuse(mirrorProblem(imported));
  const { namespace, size } = imported;
  const named = new Set(imported.invalid.map(({ name }) => name));
  await visitRows(size, kv, (row) => !!named.add(imported.operation(row).name));
  const report = (count: number) => onProgress?.({ step: 'listing', count });
  const listed = await listKeys(kv, namespace, scope, report);
  const others = listed.filter(({ name }) => !named.has(name));

  const takesScope = others.length > 0 && others.length === listed.length;
  const names = new Set(takesScope ? others.map(({ name }) => name) : []);
  const isEveryKey =
    takesScope &&
    (isWholeNamespace(scope) ||
      (await listWhile(kv, namespace, (name) => names.has(name))).isEveryKey);

  const deletes = definePlan(kv, {
    kind: 'import',
    namespace,
    bulk: true,
    size: others.length,
    operation: (row) => ({ action: 'delete', ...placeOf(namespace, others[row]!), needs: 'puts' }),
  });
  return {
    ...imported,
    mirrors: { scope, imported },
    size: size + others.length,
    typedConfirmation: isEveryKey ? namespace.title : null,
    warnings: [
      ...(isEveryKey ? [EVERY_KEY] : []),
      ...(BACKUP_OF_A_RUN.test(imported.file?.name ?? '') ? [ONLY_KEYS_AT_RISK] : []),
      ...imported.warnings,
    ],
    operation: (row) => (row < size ? imported.operation(row) : deletes.operation(row - size)),
  };
}

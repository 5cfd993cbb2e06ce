import {
  scopeLabel,
  type KeyScope,
  type KeySnapshot,
  type Operation,
  type Plan,
  type PlanKind,
  type RunProgress,
} from '@cloud-kv/core';
import type { ActivityEntry } from '../../state/activity';
import { formatDateTime, formatDuration, formatQuantity, visibleText } from '../../ui';

type Words = { act: string; doing: string; did: string };

const words = (act: string, doing: string, did: string): Words => ({ act, doing, did });

const KINDS: Record<PlanKind, Words> = {
  'write-key': words('overwrite key', 'Saving', 'Saved'),
  'delete-key': words('delete key', 'Deleting', 'Deleted'),
  'rename-key': words('rename key', 'Renaming', 'Renamed to'),
  'copy-key': words('copy key', 'Copying', 'Copied to'),
  undo: words('undo', 'Undoing', 'Undid the change to'),
  'create-namespace': words('create namespace', 'Creating', 'Created namespace'),
  'rename-namespace': words('rename namespace', 'Renaming', 'Renamed namespace to'),
  'delete-namespace': words('delete namespace', 'Deleting', 'Deleted namespace'),
  export: words('export', 'Exporting', 'Exported'),
  import: words('import', 'Importing', 'Imported'),
  'delete-keys': words('delete', 'Deleting', 'Deleted'),
  copy: words('copy', 'Copying', 'Copied'),
  rename: words('rename', 'Renaming', 'Renamed'),
  expiration: words('update', 'Changing expiration', 'Changed the expiration of'),
  sync: words('sync', 'Syncing', 'Synced'),
};

const NEW_KEY = words('write new key', 'Saving', 'Created');
const DUPLICATE_KEY = words('duplicate key', 'Duplicating', 'Duplicated as');
const DUPLICATE = words('duplicate', 'Duplicating', 'Duplicated');

type Outline = Pick<Plan, 'kind' | 'totals' | 'source'>;

export function wordsFor({ kind, totals, source }: Outline): Words {
  if (kind === 'write-key' && totals.has('put')) return NEW_KEY;
  if (kind === 'copy-key' && !source) return DUPLICATE_KEY;
  if (kind === 'copy' && !source) return DUPLICATE;
  return KINDS[kind];
}

/** The name of a bulk job. */
export function titleOf(plan: Outline): string {
  if (plan.kind === 'expiration') return 'Change expiration';
  return wordsFor(plan).act.replace(/^./, (first) => first.toUpperCase());
}

export const countOf = ({ totals }: Outline, ...operations: Operation[]) =>
  operations.reduce((sum, operation) => sum + (totals.get(operation) ?? 0), 0);

/** A rename has two rows for each key, and always the delete. */
export const keyCount = (plan: Outline) =>
  plan.kind === 'rename'
    ? countOf(plan, 'delete')
    : countOf(plan, 'put', 'overwrite', 'delete', 'export');

export function confirmLabel(plan: Plan): string {
  const { act } = wordsFor(plan);
  return `Confirm: ${act}${plan.bulk ? ` ${formatQuantity(keyCount(plan), 'key')}` : ''}`;
}

export const describeScope = (scope: KeyScope) => `For ${visibleText(scopeLabel(scope))}`;

export function describeExpiry({ expiration, ttl }: KeySnapshot): string {
  if (ttl !== undefined) return `${formatDuration(ttl * 1000)} after the write`;
  return expiration === null ? 'Never' : formatDateTime(expiration * 1000);
}

export const ENDINGS: Partial<Record<RunProgress['state'], string>> = {
  done: 'Done',
  stopped: 'Stopped',
  failed: 'Finished with failures',
};

/** The words that come before the entry's `subject`, if it has one. */
export function describeEntry(entry: ActivityEntry): string {
  const { act, did } = wordsFor(entry);
  const [verb, count] =
    entry.state === 'done' ? [did, entry.keysDone] : [`Began to ${act}`, keyCount(entry)];
  return entry.bulk ? `${verb} ${formatQuantity(count, 'key')}` : verb;
}

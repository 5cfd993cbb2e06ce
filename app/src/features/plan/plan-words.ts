import {
  scopeLabel,
  type Expiry,
  type Forecast,
  type KeyScope,
  type Plan,
  type PlanKind,
  type Rewrite,
} from '@cloud-kv/core';
import { createsKey, undoCount, type ActivityEntry } from '../../state/activity';
import {
  formatCount,
  formatDateTime,
  formatDuration,
  formatQuantity,
  shortened,
  visibleText,
} from '../../ui';

type Words = { act: string; doing: string; did: string };

const words = (act: string, doing: string, did: string): Words => ({ act, doing, did });

const KINDS: Record<PlanKind, Words> = {
  'write-key': words('overwrite key', 'Saving', 'Saved'),
  'delete-key': words('delete key', 'Deleting', 'Deleted'),
  'rename-key': words('rename key', 'Renaming', 'Renamed to'),
  'copy-key': words('copy key', 'Copying', 'Copied to'),
  staged: words('apply all', 'Saving', 'Changed'),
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
  replace: words('replace in', 'Replacing', 'Replaced text in'),
  'set-field': words('update', 'Setting the field', 'Changed a field of'),
  sync: words('sync', 'Syncing', 'Synced'),
};

const NEW_KEY = words('write new key', 'Saving', 'Created');
const DUPLICATE_KEY = words('duplicate key', 'Duplicating', 'Duplicated as');
const DUPLICATE = words('duplicate', 'Duplicating', 'Duplicated');

export function wordsFor(change: Plan | ActivityEntry): Words {
  const { kind, source } = change;
  if ('createsKey' in change ? change.createsKey : createsKey(change)) return NEW_KEY;
  if (kind === 'copy-key' && !source) return DUPLICATE_KEY;
  if (kind === 'copy' && !source) return DUPLICATE;
  return KINDS[kind];
}

const TITLES: Partial<Record<PlanKind, string>> = {
  expiration: 'Change expiration',
  replace: 'Replace in values',
  'set-field': 'Set a field',
};

/** The name of a bulk job. */
export function titleOf(plan: Plan): string {
  return TITLES[plan.kind] ?? wordsFor(plan).act.replace(/^./, (first) => first.toUpperCase());
}

export function formatPrice(dollars: number): string {
  const cents = Math.round(dollars * 100);
  if (cents === 0) return 'under $0.01';
  return `$${formatCount(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;
}

export const describeScope = (scope: KeyScope) => `For ${visibleText(scopeLabel(scope))}`;

export function describeRewrite({ part, edit }: Omit<Rewrite, 'name'>): string {
  const brief = (text: string) => shortened(visibleText(text), 32);
  if (edit.kind === 'replace') return `“${brief(edit.find)}” → “${brief(edit.replaceWith)}”`;
  const field = brief(edit.path) + (part === 'metadata' ? ' in metadata' : '');
  return edit.kind === 'set-field' ? `${field} → ${brief(edit.json)}` : `Without ${field}`;
}

export function describeExpiry({ expiration, ttl }: Expiry): string {
  if (ttl !== undefined) return `${formatDuration(ttl * 1000)} after the write`;
  return expiration === null ? 'Never' : formatDateTime(expiration * 1000);
}

/** The words that come before the entry's `subject`, if it has one. */
export function describeEntry(entry: ActivityEntry): string {
  const { act, did } = wordsFor(entry);
  const { counts, keys } = entry;
  const ranToItsEnd = counts.done === keys || (entry.bulk && entry.status === 'done');
  const [verb, count] = ranToItsEnd ? [did, counts.done] : [`Began to ${act}`, keys];
  return entry.subject === null ? `${verb} ${formatQuantity(count, 'key')}` : verb;
}

/** Says so where Undo would not reverse all that a run changed. */
export function describeUndoGap(entry: ActivityEntry): string | null {
  const { gap, undone, bulk } = entry;
  if (gap === null) return null;
  if (gap === 'erased' && !bulk) return 'Its values were erased';
  if (undone) return 'Only the part that was kept has been undone';
  const count = undoCount(entry);
  const part = `Undo covers only ${formatQuantity(count, 'change')}`;
  if (gap === 'undo-off') return count > 0 ? part : 'Undo was off for this run';
  if (gap === 'erased') return `${part}: a key's history was erased`;
  return `${count > 0 ? part : 'Too old to undo'}: newer changes needed the memory`;
}

export const describeTime = ({ seconds }: Forecast) => `about ${formatDuration(seconds * 1000)}`;

/** What Cloudflare bills. List calls are scarce, so they are named even where there are none. */
export function describeCost({ reads, writes, deletes, lists }: Forecast): string {
  const billed = Object.entries({ read: reads, write: writes, delete: deletes })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatQuantity(count, noun));
  return [...billed, formatQuantity(lists, 'list call')].join(', ');
}

import type { KeyEntry } from './key-entry';
import { formatQuantity } from './text';

/** Keys described by their names. The branch with no segments is the whole namespace. */
export type NameScope = { kind: 'prefix'; prefix: string } | { kind: 'branch'; segments: string[] };

/** Rows that the user ticked. Each of the `branches` stands for all its keys, loaded or not. */
export type PickedScope = { kind: 'keys'; entries: KeyEntry[]; branches?: string[][] };

export type KeyScope = NameScope | PickedScope;

export const WHOLE_NAMESPACE: NameScope = { kind: 'prefix', prefix: '' };

/** In the order that Cloudflare lists them. */
export const SEPARATORS = ['/', ':'] as const;

export const splitKey = (name: string) => name.split(/[:/]/);

export const segmentLabel = (segment: string) => (segment === '' ? '(empty)' : segment);

/** The branch `user` holds `user:1` and `user/2`, but neither `username` nor the key `user`. */
export function inScope(scope: NameScope, name: string): boolean {
  if (scope.kind === 'prefix') return name.startsWith(scope.prefix);
  let at = 0;
  for (const segment of scope.segments) {
    if (!name.startsWith(segment, at)) return false;
    at += segment.length;
    const separator = name[at++];
    if (separator !== ':' && separator !== '/') return false;
  }
  return true;
}

/** A phrase that fits inside a sentence: "Delete keys under user › 42". */
export function scopeLabel(scope: KeyScope): string {
  switch (scope.kind) {
    case 'prefix':
      return scope.prefix === '' ? 'all keys' : `keys starting with "${scope.prefix}"`;
    case 'branch':
      return scope.segments.length === 0
        ? 'all keys'
        : `keys under ${scope.segments.map(segmentLabel).join(' › ')}`;
    case 'keys':
      return pickedLabel(scope);
  }
}

function pickedLabel({ entries, branches = [] }: PickedScope): string {
  if (branches.length === 0) return formatQuantity(entries.length, 'selected key');
  const andKeys = entries.length > 0 ? ` and ${formatQuantity(entries.length, 'key')}` : '';
  return formatQuantity(branches.length, 'selected branch', 'selected branches') + andKeys;
}

/** The same for every name of a branch. No segment holds a colon, so no two branches share it. */
export const branchId = (segments: readonly string[]) => segments.join(':');

/** Whether the key or branch with these segments is below one of the branches with these IDs. */
export function isBelow(ids: Pick<ReadonlySet<string>, 'has'>, segments: readonly string[]) {
  for (let depth = 1; depth < segments.length; depth++) {
    if (ids.has(branchId(segments.slice(0, depth)))) return true;
  }
  return false;
}

/** Whether a name is among a scope's keys. */
export function chooserOf(scope: KeyScope): (name: string) => boolean {
  if (scope.kind !== 'keys') return (name) => inScope(scope, name);
  const names = new Set(scope.entries.map(({ name }) => name));
  const ids = new Set(scope.branches?.map(branchId));
  return (name) => names.has(name) || (ids.size > 0 && isBelow(ids, splitKey(name)));
}

/**
 * Gives each of a scope's names `prefix` in place of the scope's own, or is `null` if that is the
 * same. In a branch a key keeps its own separators, after the branch and after each level above it
 * that stays: `img/icons/a` with `img:logos` becomes `img/logos/a`.
 */
export function renamerOf(scope: KeyScope, prefix: string): ((name: string) => string) | null {
  if (scope.kind !== 'branch') {
    const old = scope.kind === 'prefix' ? scope.prefix : '';
    return prefix === old ? null : (name) => prefix + name.slice(old.length);
  }
  const [old, typed] = [scope.segments, splitKey(prefix)];
  const replaced = old.join(':').length;
  if (typed.join(':') === old.join(':')) return null;
  let kept = 0;
  for (let depth = 0; depth < Math.min(old.length, typed.length) - 1; depth++) {
    if (old[depth] !== typed[depth]) break;
    kept += old[depth]!.length + 1;
  }
  return (name) => name.slice(0, kept) + prefix.slice(kept) + name.slice(replaced);
}

export const isWholeNamespace = (scope: KeyScope) =>
  scope.kind === 'prefix' ? scope.prefix === '' : scope.kind === 'branch' && !scope.segments.length;

/** A key, or a branch of a namespace's tree. The branch with no segments is the namespace. */
export type Place = KeyName | Branch;

export type KeyName = { namespaceId: string; name: string };
export type Branch = { namespaceId: string; segments: readonly string[] };

export const isKeyName = (place: Place): place is KeyName => 'name' in place;

export const placeId = (place: Place) =>
  JSON.stringify([place.namespaceId, isKeyName(place) ? place.name : place.segments]);

export const isSamePlace = (a: Place, b: Place) => placeId(a) === placeId(b);

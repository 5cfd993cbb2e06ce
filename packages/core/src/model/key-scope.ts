import { formatQuantity } from './format-count';
import type { KeyEntry } from './key-entry';

/** Keys described by their names. The branch with no segments is the whole namespace. */
export type NameScope = { kind: 'prefix'; prefix: string } | { kind: 'branch'; segments: string[] };

export type KeyScope = NameScope | { kind: 'keys'; entries: KeyEntry[] };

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
      return formatQuantity(scope.entries.length, 'selected key');
  }
}

/** The start of each name that a rename replaces. Each key keeps the separator after a branch. */
export function scopePrefix(scope: KeyScope): string {
  if (scope.kind === 'keys') return '';
  return scope.kind === 'prefix' ? scope.prefix : scope.segments.join(':');
}

export const isWholeNamespace = (scope: KeyScope) =>
  scope.kind === 'prefix' ? scope.prefix === '' : scope.kind === 'branch' && !scope.segments.length;

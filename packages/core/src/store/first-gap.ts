import { hasLoneSurrogate, utf8Length } from '../model/bytes';
import { compareKeys } from '../model/compare-keys';
import { SEPARATORS, type NameScope } from '../model/key-scope';
import { MAX_KEY_NAME_BYTES } from '../model/limits';
import type { KeyIndex } from './key-index';
import { prefixStem } from './key-tree';
import type { Pager } from './pager';

/** What has been listed: the keys, and how far the walk along each prefix has come. */
export type Coverage = { index: KeyIndex; walks: Pick<Pager, 'prefix' | 'last' | 'done'>[] };

/** A prefix that may hold keys not listed yet. A probe only asks whether it holds any. */
export type Gap = { prefix: string; probe: boolean };

/** Where a scope, or one `child` branch of it, is incomplete. `null` means its count is exact. */
export function firstGap(coverage: Coverage, scope: NameScope, child?: string): Gap | null {
  const below = child === undefined ? [] : [child];
  if (scope.kind === 'branch') return gapBelow(coverage, '', [...scope.segments, ...below]);
  return gapBelow(coverage, child === undefined ? scope.prefix : prefixStem(scope.prefix), below);
}

/** A branch n deep has 2^n spellings. Those with no known key are probed before they are split. */
function gapBelow(coverage: Coverage, stem: string, [segment, ...deeper]: string[]): Gap | null {
  if (isListed(coverage, stem)) return null;
  if (segment === undefined) return { prefix: stem, probe: false };
  if (stem !== '' && isUnexplored(coverage, stem)) return { prefix: stem, probe: true };
  for (const separator of SEPARATORS) {
    const gap = gapBelow(coverage, stem + segment + separator, deeper);
    if (gap) return gap;
  }
  return null;
}

function isListed({ walks }: Coverage, prefix: string): boolean {
  if (utf8Length(prefix) > MAX_KEY_NAME_BYTES || hasLoneSurrogate(prefix)) return true;
  const isPast = (last: string) => !last.startsWith(prefix) && compareKeys(last, prefix) > 0;
  return walks.some(
    (walk) => prefix.startsWith(walk.prefix) && (walk.done || isPast(walk.last ?? '')),
  );
}

function isUnexplored({ index, walks }: Coverage, prefix: string): boolean {
  const { start, end } = index.range(prefix);
  return start === end && !walks.some((walk) => walk.prefix === prefix);
}

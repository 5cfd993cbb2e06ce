// Finding one title among many that are much alike, and telling it from the others.

/** Whether each typed word is somewhere in one of the names, in any order and letter case. */
export function hasEveryWord(typed: string, names: readonly string[]): boolean {
  const all = names.join('\n').toLowerCase();
  return typed
    .toLowerCase()
    .split(/\s+/)
    .every((word) => all.includes(word));
}

/**
 * The length of the whole words that two titles start with, such as the Worker and environment in
 * `shop-production-FLAGS`. It leaves something of each.
 */
export function sharedStem(a: string, b: string): number {
  let shared = 0;
  while (shared < Math.min(a.length, b.length) - 1 && a[shared] === b[shared]) shared++;
  const start = a.slice(0, shared);
  // A binding's own name has underscores, so those count only in a title without hyphens.
  return start.lastIndexOf(a.includes('-') ? '-' : '_') + 1;
}

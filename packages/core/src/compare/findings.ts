import type { BulkFile } from '../files/bulk-file';
import type { Namespace } from '../model/namespace';
import { matchesExpiration, matchesMetadata, type Version } from '../model/version';

export type Sides = { source: Namespace | BulkFile; target: Namespace };

export const isFile = (side: Sides['source']): side is BulkFile => 'read' in side;

export type Aspect = 'value' | 'metadata' | 'expiration';

/** A key as it was seen on each side, which is what a sync then expects. `null` is no such key. */
export type Finding = {
  name: string;
  source: Version | null;
  target: Version | null;
  /** Those that were seen to differ. Until both values are read, the value may differ too. */
  aspects?: Aspect[];
  /** Why it could not be compared. */
  reason?: string;
};

/**
 * `unknown` is neither the same nor different, as far as anyone can tell. `written` is a key that
 * the app has changed since it was compared.
 */
export const VERDICTS = [
  'different',
  'onlyInSource',
  'onlyInTarget',
  'unknown',
  'written',
  'same',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const NOT_SHOWN_YET = 'Cloudflare does not show this app’s last write to it yet';

export function differingAspects(source: Version, target: Version): Aspect[] {
  const aspects: Aspect[] = [];
  if (!matchesMetadata(source, target)) aspects.push('metadata');
  if (!matchesExpiration(source, target)) aspects.push('expiration');
  return aspects;
}

export type Findings = ReturnType<typeof createFindings>;

/** Each name under one verdict. Values are not kept once they have been compared. */
export function createFindings() {
  const groups = Object.fromEntries(VERDICTS.map((verdict) => [verdict, new Map()])) as Record<
    Verdict,
    Map<string, Finding>
  >;

  function remove(name: string): void {
    for (const verdict of VERDICTS) groups[verdict].delete(name);
  }

  return {
    remove,
    verdictOf: (name: string) => VERDICTS.find((verdict) => groups[verdict].has(name)),

    /** A key that keeps its verdict keeps its place. */
    set(verdict: Verdict, finding: Finding): void {
      if (!groups[verdict].has(finding.name)) remove(finding.name);
      groups[verdict].set(finding.name, finding);
    },

    /** The first `limit` of a group. */
    list(verdict: Verdict, limit = Infinity): Finding[] {
      const found: Finding[] = [];
      for (const finding of groups[verdict].values()) {
        if (found.length >= limit) break;
        found.push(finding);
      }
      return found;
    },

    counts: () =>
      Object.fromEntries(VERDICTS.map((verdict) => [verdict, groups[verdict].size])) as Record<
        Verdict,
        number
      >,
  };
}

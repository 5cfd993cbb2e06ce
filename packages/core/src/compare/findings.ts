import type { Namespace } from '../cloudflare/namespace';
import type { KeyEntry } from '../keys/key-entry';

export type NamespacePair = { source: Namespace; target: Namespace };

export type Aspect = 'value' | 'metadata' | 'expiration';

/** `aspects` are those seen to differ. Where the listings already differ, the value is not read. */
export type Difference = { name: string; source: KeyEntry; target: KeyEntry; aspects: Aspect[] };

/** Names and listing entries only. No value outlives the moment in which it is compared. */
export type Findings = {
  different: Difference[];
  onlyInSource: KeyEntry[];
  onlyInTarget: KeyEntry[];
  /** Neither the same nor different, as far as anyone can tell. */
  unknown: { name: string; reason: string }[];
  same: KeyEntry[];
};

export type Verdict = keyof Findings;

export const NOT_SHOWN_YET = 'Cloudflare does not show this app’s last write to it yet';

export const noFindings = (): Findings => ({
  different: [],
  onlyInSource: [],
  onlyInTarget: [],
  unknown: [],
  same: [],
});

export const countFindings = (findings: Findings): Record<Verdict, number> => ({
  different: findings.different.length,
  onlyInSource: findings.onlyInSource.length,
  onlyInTarget: findings.onlyInTarget.length,
  unknown: findings.unknown.length,
  same: findings.same.length,
});

export const differingAspects = (source: KeyEntry, target: KeyEntry): Aspect[] =>
  (['metadata', 'expiration'] as const).filter((aspect) => source[aspect] !== target[aspect]);

import type { KeyEntry } from '../model/key-entry';
import type { Namespace } from '../model/namespace';
import { sameJson } from '../model/same-json';

export type NamespacePair = { source: Namespace; target: Namespace };

export type Aspect = 'value' | 'metadata' | 'expiration';

export type Difference = {
  name: string;
  source: KeyEntry;
  /** Those that were seen to differ. */
  aspects: Aspect[];
  /** Where the listings already differ the value is not read, and may differ too. */
  valueCompared: boolean;
};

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

export function differingAspects(source: KeyEntry, target: KeyEntry): Aspect[] {
  const aspects: Aspect[] = [];
  if (!sameJson(source.metadata, target.metadata)) aspects.push('metadata');
  if (source.expiration !== target.expiration) aspects.push('expiration');
  return aspects;
}

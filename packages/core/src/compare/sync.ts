// Which findings of a comparison a sync takes, and the plan that it makes of them.

import type { KeyPlace, KeyPlan, Operation } from '../changes/plan';
import { definePlan } from '../changes/planners/define-plan';
import { listWhile } from '../changes/planners/find-keys';
import { EVERY_KEY } from '../changes/planners/plan-selection';
import type { Namespace } from '../model/namespace';
import type { Kv } from '../store/store';
import type { Comparison } from './comparison';
import type { Finding, Verdict } from './findings';

/** The groups that a sync can act on. */
export type SyncGroup = Extract<Verdict, 'different' | 'onlyInSource' | 'onlyInTarget'>;

export type SyncTicks = {
  /** What holds for a group's keys, those not found yet included. */
  groups: Record<SyncGroup, boolean>;
  /** Keys that were ticked or unticked by themselves, with the group that they were in. */
  keys: ReadonlyMap<string, { group: SyncGroup; ticked: boolean }>;
};

type Findings = Pick<Comparison, 'verdictOf'>;

/** Nothing is deleted unless the user says so. */
export const FIRST_TICKS: SyncTicks = {
  groups: { different: true, onlyInSource: true, onlyInTarget: false },
  keys: new Map(),
};

export const isSyncGroup = (verdict: Verdict | undefined): verdict is SyncGroup =>
  verdict !== undefined && verdict in FIRST_TICKS.groups;

/** A key can change its group. It then stays unticked, but a tick to copy is no tick to delete. */
export function isTicked({ groups, keys }: SyncTicks, findings: Findings, name: string): boolean {
  const [group, own] = [findings.verdictOf(name), keys.get(name)];
  if (!isSyncGroup(group) || own?.ticked === false) return false;
  return own?.group === group || groups[group];
}

export const tickKey = (ticks: SyncTicks, group: SyncGroup, name: string, ticked: boolean) => ({
  ...ticks,
  keys: new Map(ticks.keys).set(name, { group, ticked }),
});

export function tickGroup(ticks: SyncTicks, findings: Findings, group: SyncGroup, ticked: boolean) {
  const others = [...ticks.keys].filter(([name]) => findings.verdictOf(name) !== group);
  return { groups: { ...ticks.groups, [group]: ticked }, keys: new Map(others) };
}

/** How many keys of each group are ticked, given how many each holds. */
export function countTicked(
  ticks: SyncTicks,
  findings: Findings,
  sizes: Record<SyncGroup, number>,
) {
  const counts = { different: 0, onlyInSource: 0, onlyInTarget: 0 };
  for (const group of Object.keys(counts) as SyncGroup[]) {
    if (ticks.groups[group]) counts[group] = sizes[group];
  }
  for (const name of ticks.keys.keys()) {
    const group = findings.verdictOf(name);
    if (!isSyncGroup(group)) continue;
    counts[group] += Number(isTicked(ticks, findings, name)) - Number(ticks.groups[group]);
  }
  return counts;
}

/** Where the values come from: a namespace or a file, and what that adds to each operation. */
type Origin = Partial<Pick<KeyPlan, 'source' | 'file'>> & {
  partsOf: (finding: Finding) => Pick<Operation, 'value' | 'source'>;
};

/**
 * Makes the target match the source for these findings. Each expects both sides as they were
 * compared, and the deletes wait for the copies.
 */
export async function planSync(
  kv: Kv,
  namespace: Namespace,
  findings: readonly Finding[],
  { partsOf, ...origin }: Origin,
): Promise<KeyPlan> {
  const extras = new Set(findings.flatMap(({ name, source }) => (source ? [] : name)));
  const emptiesTarget =
    extras.size > 0 && (await listWhile(kv, namespace, (name) => extras.has(name))).isEveryKey;

  return definePlan(kv, {
    ...origin,
    kind: 'sync',
    namespace,
    bulk: true,
    wasCompared: true,
    size: findings.length,
    typedConfirmation: emptiesTarget ? namespace.title : null,
    warnings: emptiesTarget && extras.size === findings.length ? [EVERY_KEY] : [],
    operation(row): Operation {
      const finding = findings[row]!;
      const place: KeyPlace = { namespace, name: finding.name, expects: finding.target };
      const { value, source } = partsOf(finding);
      return finding.source
        ? { action: 'put', ...place, source, value }
        : { action: 'delete', ...place, source, needs: 'puts' };
    },
  });
}

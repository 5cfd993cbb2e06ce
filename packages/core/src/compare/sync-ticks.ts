// Which findings a sync takes. Ticks are a value of their own, which each change replaces.

import type { Comparison } from './comparison';
import type { Verdict } from './findings';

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

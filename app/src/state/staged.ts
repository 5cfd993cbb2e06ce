// Changes that were reviewed, and wait for one Confirm. They last until the app closes.

import {
  changesIn,
  combineEdits,
  joinPlans,
  planAfresh,
  shareAKey,
  type KeyPlan,
  type Kv,
  type Plan,
  type PlanKind,
  type Run,
} from '@cloud-kv/core';
import { proxy, ref, useSnapshot } from 'valtio';
import { currentApi, onAccountsGone, touches } from './session';

/** They are all read again at Confirm, within the seconds for which a look counts. */
export const MAX_STAGED = 50;
const KINDS: PlanKind[] = ['write-key', 'delete-key', 'rename-key', 'copy-key'];

const staged = proxy({ plans: ref<KeyPlan[]>([]) });
const keep = (plans: KeyPlan[]) => void (staged.plans = ref(plans));

onAccountsGone(({ accountIds }) => keep(staged.plans.filter((plan) => !touches(plan, accountIds))));

export const canBeStaged = (plan: Plan): plan is KeyPlan => KINDS.includes(plan.kind);

const rivalsOf = (plan: KeyPlan) => staged.plans.filter((other) => shareAKey(other, plan));

function combined(plan: KeyPlan): KeyPlan | null {
  const [rival] = rivalsOf(plan);
  return rival ? combineEdits(currentApi(), rival, plan) : plan;
}

/** Whether staging it would put an end to a change that is waiting. */
export const displacesStaged = (plan: KeyPlan) => combined(plan) === null;

export function addStaged(plan: KeyPlan): void {
  const rivals = rivalsOf(plan);
  keep([...staged.plans.filter((other) => !rivals.includes(other)), combined(plan) ?? plan]);
}

/** Puts `revised` in place of the change to the same key, or with `null`, takes that out. */
export function restage(part: KeyPlan, revised: KeyPlan | null): void {
  keep(staged.plans.flatMap((other) => (shareAKey(other, part) ? (revised ?? []) : other)));
}

export const countStaged = () => staged.plans.length;
export const discardStaged = () => keep([]);

/** A change stops waiting once it is made, whatever becomes of the others. */
export function unstageDone({ plan, outcome }: Run): void {
  const parts = 'parts' in plan ? plan.parts : undefined;
  const done = parts?.filter((_, row) => outcome(row) === 'done') ?? [];
  const isDone = (part: KeyPlan) => done.some((it) => it.operation === part.operation);
  if (staged.plans.some(isDone)) keep(staged.plans.filter((part) => !isDone(part)));
}

export const joinStaged = (kv: Kv) => joinPlans(kv, staged.plans);

/** After a Confirm that was held back. */
export async function joinStagedAfresh(kv: Kv): Promise<KeyPlan> {
  await Promise.all(staged.plans.map(async (part) => restage(part, await planAfresh(kv, part))));
  return joinStaged(kv);
}

export const useStaged = () => useSnapshot(staged).plans as readonly KeyPlan[];

export const useIsStaged = (namespaceId: string, name: string) =>
  useStaged()
    .flatMap(changesIn)
    .some((change) => change.namespace.id === namespaceId && change.name === name);

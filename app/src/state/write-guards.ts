// What a review asks of the user's own marks before it lets a write go.

import { isKeyPlan, KvError, type Kv, type Namespace, type Plan } from '@cloud-kv/core';
import { confirmOwner } from './app-lock';
import { lockedIdsIn, marksOf } from './namespace-marks';

/** The namespaces that a plan changes. Only one that is shown whole can have several. */
export function namespacesChangedBy(plan: Plan): Namespace[] {
  if (!plan.namespace || plan.kind === 'export') return [];
  if (plan.bulk || !isKeyPlan(plan)) return [plan.namespace];
  const all = Array.from({ length: plan.size }, (_, row) => plan.operation(row).namespace);
  return [...new Map(all.map((namespace) => [namespace.id, namespace])).values()];
}

/** Every write passes this as it leaves, so a lock also stops those that a run has queued. */
export const refusingLocked =
  (send: Kv['send']): Kv['send'] =>
  async (accountId, request) => {
    const { write, path } = request;
    if (!write) return send(accountId, request);
    const refuseIfLocked = () => {
      const isLocked = lockedIdsIn(accountId).some((id) => path.includes(`/namespaces/${id}`));
      if (isLocked) throw new KvError('locked');
    };
    const onLeave = () => {
      refuseIfLocked();
      write.onLeave();
    };
    refuseIfLocked();
    return send(accountId, { ...request, write: { ...write, onLeave } });
  };

/** With the app lock on, a change to production needs the device's owner. */
export async function isCleared(plan: Plan): Promise<boolean> {
  const live = namespacesChangedBy(plan).find((it) => marksOf(it).environment === 'production');
  return !live || confirmOwner(`Change ${live.title}, in production`);
}

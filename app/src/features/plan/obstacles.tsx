// What stands in a review's way, with the way past it. Each goes by itself once it has passed.

import { isKeyPlan, isKind, type KvError, type Need, type Plan } from '@cloud-kv/core';
import { useMarks } from '../../state/namespace-marks';
import { useReviewState, type Review } from '../../state/review';
import { useAccount, useConnectionStatus, useSession } from '../../state/session';
import { namespacesChangedBy } from '../../state/write-guards';
import { LockedNotice } from '../labels';
import { useAccessNotice } from '../sign-in';

const NEEDS: Partial<Record<KvError['kind'], Need>> = {
  'signed-out': 'read',
  'wrong-address': 'read',
  'no-access': 'read',
  'no-write-access': 'write',
  'no-namespace-access': 'manage',
};

/** The notice for a plan that a lock or its sign-ins' access stands in the way of, or `null`. */
export function useAccessObstacle(plan: Plan) {
  const { accounts } = useSession();
  const isBarred = ({ account: { id } }: Plan) =>
    accounts.find((it) => it.id === id)?.obstacles.write;
  const parts = (isKeyPlan(plan) && plan.parts) || [];
  const { account, source, kind } = parts.find(isBarred) ?? plan;
  const need = isKeyPlan(plan) ? (kind === 'export' ? 'read' : 'write') : 'manage';
  const target = useAccessNotice(account, need);
  const origin = useAccessNotice(source?.account ?? account, 'read');
  const marks = useMarks();
  const locked = namespacesChangedBy(plan).find((namespace) => marks(namespace).locked);
  return target ?? origin ?? (locked ? <LockedNotice namespace={locked} /> : null);
}

/** The notice for the access that a job failed for want of, and whether its error has passed. */
export function useFailure(review: Review, error: KvError | null) {
  const { failedAccountId } = useReviewState(review);
  const id = failedAccountId ?? '';
  const need = error && NEEDS[error.kind];
  const account = { id, name: useAccount(id)?.name ?? 'this account' };
  const notice = useAccessNotice(account, need ?? 'read');
  const { online } = useConnectionStatus();
  const wantedAccess = !!need && failedAccountId !== null;
  return {
    signIn: wantedAccess ? notice : null,
    hasPassed: isKind(error, 'offline') ? online : wantedAccess && !notice,
  };
}

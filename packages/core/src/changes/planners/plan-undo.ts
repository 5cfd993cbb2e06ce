import type { Api } from '../../cloudflare/api';
import { expiryProblem } from '../../model/expiry';
import { sameRecord } from '../../model/key-record';
import { KvError, refuse } from '../../model/kv-error';
import { readKey } from '../../store/read-key';
import type { KeyChange, Plan, PlanWarning } from '../plan';
import { planKeyChanges } from './key-changes';

const CHANGED_SINCE: PlanWarning = {
  level: 'danger',
  message: 'This key has changed since. Undo will discard that change too.',
};

/** Puts back what `run.applied()` replaced: bytes, metadata and expiration. */
export async function planUndo(api: Api, applied: readonly KeyChange[]): Promise<Plan> {
  const reversals: KeyChange[] = [];
  let changedSince = false;
  for (const { namespace, name, before, after } of [...applied].reverse()) {
    refuse(
      before && expiryProblem(before, api.serverNow())
        ? 'This cannot be undone: the earlier value has expired, or will within a minute.'
        : null,
    );
    const { record: current } = await readKey(api, namespace, name);
    changedSince ||= !sameRecord(current, after);
    if (current || before) reversals.push({ namespace, name, before: current, after: before });
  }

  const [first, ...rest] = reversals;
  if (!first) throw new KvError('invalid', 'There is nothing to undo: the key is already gone.');
  return planKeyChanges(api, 'undo', [first, ...rest], {
    warnings: changedSince ? [CHANGED_SINCE] : [],
  });
}

import type { Api } from '../../cloudflare/api';
import { expiryProblem } from '../../model/expiry';
import { sameRecord, type KeyRecord } from '../../model/key-record';
import { isKind, KvError, refuse } from '../../model/kv-error';
import { metadataSizeProblem, valueSizeProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { valueSize } from '../../model/stored-value';
import { definePlan, recordSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { KeyChange, Plan, PlanKind, PlanRow, PlanWarning } from '../plan';
import { toStep } from '../runner/key-sender';
import { createFreshReads, MAX_OUTDATED_IN_A_ROW, type FreshReads } from '../runner/on-fresh-reads';
import type { Work } from '../runner/work';

export const NAME_TAKEN = 'A key with this name already exists, and will be overwritten.';

function toRow({ name, before, after }: KeyChange): PlanRow {
  return {
    op: !after ? 'delete' : before ? 'overwrite' : 'put',
    name,
    before: before && recordSnapshot(before),
    after: after && recordSnapshot(after),
  };
}

/** After a lost reply the key may hold our own write, which is nobody else's change. */
function isOwnWrite(current: KeyRecord | null, { after }: KeyChange): boolean {
  const byTtl = after?.ttl !== undefined && current?.expiration;
  return sameRecord(current, byTtl ? { ...after, expiration: current.expiration } : after);
}

/** Throws unless the key is as the run left it, or as it was reviewed where the run has not been. */
async function check(work: Work, change: KeyChange, row: number): Promise<FreshReads> {
  const fresh = createFreshReads(work);
  const current = await fresh.read(change.namespace, change.name);
  const outcome = work.ledger.outcome(row);
  const landed = (outcome === 'done' || outcome === 'unconfirmed') && isOwnWrite(current, change);
  if (landed || (outcome !== 'done' && sameRecord(current, change.before))) return fresh;
  throw new KvError('stale');
}

async function checkAndSend(work: Work, changes: KeyChange[], row: number): Promise<void> {
  // The other steps are checked too, so that a stale rename writes nothing at all, and one whose
  // copy has since gone keeps its source. This step is read last: only it has to be fresh.
  for (const [other, change] of changes.entries()) {
    if (other !== row) await check(work, change, other);
  }
  const change = itemAt(changes, row);
  const fresh = await check(work, change, row);
  const step = toStep(row, change.name, change.after, change.before);
  await work.sendKeys(change.namespace, [step], fresh.sendBy());
}

/** In order, and each only once the one before it is confirmed. */
async function carryOut(work: Work, changes: KeyChange[]): Promise<void> {
  for (let row = 0, outdated = 0; row < changes.length;) {
    try {
      if (work.ledger.isOpen(row)) await checkAndSend(work, changes, row);
      if (work.ledger.outcome(row++) !== 'done') return;
    } catch (error) {
      if (!isKind(error, 'outdated') || ++outdated === MAX_OUTDATED_IN_A_ROW) throw error;
    }
  }
}

/** The plan for a key or two whose values are in hand. It refuses to run if one has changed. */
export function planKeyChanges(
  api: Api,
  kind: PlanKind,
  changes: [KeyChange, ...KeyChange[]],
  extras: { warnings?: PlanWarning[]; source?: Namespace; from?: string } = {},
): Promise<Plan> {
  for (const { after } of changes) {
    if (!after) continue;
    refuse(valueSizeProblem(valueSize(after)));
    refuse(after.metadata && metadataSizeProblem(after.metadata));
    refuse(expiryProblem(after, api.serverNow()));
  }
  const { from, ...parts } = extras;
  const [first, ...rest] = changes;
  const rows = [{ ...toRow(first), from }, ...rest.map(toRow)];
  return definePlan(api, {
    kind,
    ...within(first.namespace),
    ...parts,
    changes,
    size: rows.length,
    row: (index) => itemAt(rows, index),
    carryOut: (work) => carryOut(work, changes),
  });
}

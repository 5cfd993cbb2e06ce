import type { Api } from '../../cloudflare/api';
import { expiryProblem, expirySkip, type Expiry } from '../../model/expiry';
import { refuse } from '../../model/kv-error';
import { keyNameProblem } from '../../model/limits';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan } from '../plan';
import { toStep } from '../runner/key-sender';
import { onFreshReads } from '../runner/on-fresh-reads';
import { listSelection, type Selection } from './selection';
import { GONE } from './stream-values';

/** Gives many keys one expiry. KV can do that only by writing each value again. */
export async function planExpiration(
  api: Api,
  { expiry, ...selection }: Selection & { expiry: Expiry },
): Promise<Plan> {
  const { namespace } = selection;
  refuse(expiryProblem(expiry, api.serverNow()));
  refuse(
    expirySkip(expiry, api.serverNow()) &&
      'For many keys, choose a time at least 2 minutes away, or use a TTL',
  );
  const entries = await listSelection(api, selection);
  return definePlan(api, {
    kind: 'expiration',
    ...within(namespace),
    bulk: true,
    values: 'fresh',
    size: entries.length,
    row(index) {
      const entry = itemAt(entries, index);
      const before = listedSnapshot(entry);
      const unchanged = expiry.ttl === undefined && expiry.expiration === entry.expiration;
      const skip = keyNameProblem(entry.name) ?? (unchanged ? 'Already has this expiration' : null);
      return { op: 'overwrite', name: entry.name, before, after: { ...before, ...expiry }, skip };
    },
    carryOut: (work) =>
      onFreshReads(work, work.ledger.openRows(), {
        async prepare(row, fresh) {
          const { name } = itemAt(entries, row);
          const record = await fresh.read(namespace, name);
          if (record) return toStep(row, name, { ...record, ...expiry }, record);
          work.ledger.settle([row], 'skipped', GONE);
          return null;
        },
        write: (steps, sendBy) => work.sendKeys(namespace, steps, sendBy),
      }),
  });
}

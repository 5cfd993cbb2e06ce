import type { Api } from '../cloudflare/api';
import type { KeyEntry } from '../model/key-entry';
import type { KeyWrite } from '../model/key-record';
import type { Namespace } from '../model/namespace';
import { valueSize } from '../model/stored-value';
import { createBreather, ROWS_PER_BREATH } from '../time/slicing';
import type { KeySnapshot, Operation, Plan, PlanRow, PlanWarning } from './plan';
import { planCost, type ValueSource } from './plan-cost';

type PlanParts = Pick<Plan, 'kind' | 'account' | 'namespace' | 'size' | 'row' | 'carryOut'> &
  Partial<Omit<Plan, 'totals' | 'drops' | 'skips' | 'readers' | 'forecast'>> & {
    values?: ValueSource;
  };

/** What a write would take from the key without the user having typed it away. */
export function dropsOf({ before, after }: PlanRow): string[] {
  if (!before || !after) return [];
  const drops: string[] = [];
  if (before.metadata !== null && after.metadata === null) drops.push('metadata will be removed');
  if (before.expiration !== null && after.expiration === null && after.ttl === undefined) {
    drops.push('expiration will be cleared');
  }
  return drops;
}

export const listedSnapshot = ({ expiration, metadata }: KeyEntry): KeySnapshot => ({
  size: null,
  expiration,
  metadata,
});

export const recordSnapshot = (record: KeyWrite): KeySnapshot => ({
  size: valueSize(record),
  expiration: record.expiration,
  ttl: record.ttl,
  metadata: record.metadata,
});

export const within = (namespace: Namespace) => ({ account: namespace.account, namespace });

function placementWarnings(
  { source, namespace }: Pick<Plan, 'source' | 'namespace'>,
  writesMetadata: boolean,
): PlanWarning[] {
  const warnings: PlanWarning[] = [];
  if (source?.jurisdiction && source.jurisdiction !== namespace?.jurisdiction) {
    const message = `This data will leave the ${source.jurisdiction.toUpperCase()} jurisdiction.`;
    warnings.push({ level: 'danger', message });
  }
  if (namespace?.instant && writesMetadata) {
    const message = 'This is an instant namespace, where Workers cannot read metadata.';
    warnings.push({ level: 'danger', message });
  }
  return warnings;
}

/** Completes a planner's rows with everything that is worked out the same way for all plans. */
export async function definePlan(api: Api, { values, ...parts }: PlanParts): Promise<Plan> {
  const totals = new Map<Operation, number>();
  const drops = new Map<string, number>();
  const skips = new Map<string, number[]>();
  const breathe = createBreather(api.clock, api.signal);
  let writesMetadata = false;

  for (let index = 0; index < parts.size; index++) {
    if (index % ROWS_PER_BREATH === 0) await breathe();
    const row = parts.row(index);
    if (row.skip) {
      if (!skips.get(row.skip)?.push(index)) skips.set(row.skip, [index]);
      continue;
    }
    totals.set(row.op, (totals.get(row.op) ?? 0) + 1);
    if (row.before) for (const drop of dropsOf(row)) drops.set(drop, (drops.get(drop) ?? 0) + 1);
    writesMetadata ||= (row.after?.metadata ?? null) !== null;
  }

  const source = parts.source?.id === parts.namespace?.id ? null : (parts.source ?? null);
  return {
    bulk: false,
    invalid: [],
    changes: [],
    typedConfirmation: null,
    existing: null,
    ...parts,
    ...planCost(totals, values),
    source,
    totals,
    drops,
    skips,
    warnings: [
      ...(parts.warnings ?? []),
      ...placementWarnings({ source, namespace: parts.namespace }, writesMetadata),
    ],
  };
}

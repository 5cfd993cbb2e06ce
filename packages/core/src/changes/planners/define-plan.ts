import { refuse } from '../../model/kv-error';
import { expirySkip, instantKeyProblem, keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import { plannedResult, rewriteSkip } from '../operation';
import type { KeyPlan, Operation, PlanWarning } from '../plan';

type PlanParts = Pick<KeyPlan, 'kind' | 'namespace' | 'size' | 'operation'> & Partial<KeyPlan>;

export const danger = (message: string): PlanWarning => ({ level: 'danger', message });
export const note = (message: string): PlanWarning => ({ level: 'note', message });

/** Why KV would refuse the operation, as far as the plan can tell. */
function problemOf(operation: Operation, bulk: boolean, now: number): string | null {
  const { name, source, namespace } = operation;
  const after = plannedResult(operation);
  return (
    keyNameProblem(name) ??
    (source ? keyNameProblem(source.name) : null) ??
    (after && namespace.instant ? instantKeyProblem(name, after.metadata) : null) ??
    rewriteSkip(operation, operation.inDoubt ? null : operation.expects) ??
    (after && bulk ? expirySkip(after, now) : null)
  );
}

function placementWarnings(source: Namespace | null, target: Namespace, bulk: boolean) {
  const warnings: PlanWarning[] = [];
  if (source?.jurisdiction && source.jurisdiction !== target.jurisdiction) {
    warnings.push(
      danger(`This data will leave the ${source.jurisdiction.toUpperCase()} jurisdiction.`),
    );
  }
  if (bulk && (target.instant || source?.instant)) {
    warnings.push(
      note(
        'An instant namespace is listed once, so keys added since its last Refresh are not here.',
      ),
    );
  }
  return warnings;
}

/** Completes a planner's operations with what holds for every plan of keys. */
export function definePlan(kv: Kv, parts: PlanParts): KeyPlan {
  const { namespace, bulk = false } = parts;
  const source = parts.source?.id === namespace.id ? null : (parts.source ?? null);
  const now = kv.serverNow();
  for (let row = 0; row < (bulk ? 0 : parts.size); row++) {
    refuse(problemOf(parts.operation(row), bulk, now));
  }
  return {
    account: namespace.account,
    invalid: [],
    typedConfirmation: null,
    ...parts,
    bulk,
    source,
    warnings: [...(parts.warnings ?? []), ...placementWarnings(source, namespace, bulk)],
    operation(row) {
      const operation = parts.operation(row);
      if (bulk) operation.skip ??= problemOf(operation, bulk, now);
      return operation;
    },
  };
}

/** For a plan whose operations are all in hand. */
export const listed = (operations: readonly Operation[]) => ({
  size: operations.length,
  operation: (row: number): Operation => ({ ...operations[row]! }),
});

import type { KeyPlace, KeyPlan, Operation } from '../changes/plan';
import { definePlan } from '../changes/planners/define-plan';
import { listWhile } from '../changes/planners/find-keys';
import { EVERY_KEY } from '../changes/planners/plan-selection';
import type { Namespace } from '../model/namespace';
import type { Kv } from '../store/store';
import type { Finding } from './findings';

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

import type { KeyPlan, Operation } from '../changes/plan';
import { definePlan } from '../changes/planners/define-plan';
import { listWhile } from '../changes/planners/find-keys';
import { EVERY_KEY } from '../changes/planners/plan-selection';
import type { Kv } from '../store/store';
import type { Finding, NamespacePair } from './findings';

const FROM_SOURCE = { from: 'source' } as const;

/**
 * Makes the target match the source for these findings. Each expects both sides as they were
 * compared, and the deletes wait for the copies.
 */
export async function planSync(
  kv: Kv,
  pair: NamespacePair,
  findings: readonly Finding[],
): Promise<KeyPlan> {
  const extras = new Set(findings.flatMap(({ name, source }) => (source ? [] : name)));
  const emptiesTarget =
    extras.size > 0 && (await listWhile(kv, pair.target, (name) => extras.has(name))).isEveryKey;

  return definePlan(kv, {
    kind: 'sync',
    namespace: pair.target,
    source: pair.source,
    bulk: true,
    wasCompared: true,
    size: findings.length,
    typedConfirmation: emptiesTarget ? pair.target.title : null,
    warnings: emptiesTarget && extras.size === findings.length ? [EVERY_KEY] : [],
    operation(row): Operation {
      const { name, source, target } = findings[row]!;
      const places = {
        namespace: pair.target,
        name,
        expects: target,
        source: { namespace: pair.source, name, expects: source },
      };
      return source
        ? { action: 'put', ...places, value: FROM_SOURCE }
        : { action: 'delete', ...places, needs: 'puts' };
    },
  });
}

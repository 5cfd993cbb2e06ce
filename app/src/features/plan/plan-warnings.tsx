import type { Plan } from '@cloud-kv/core';
import { formatQuantity, Notice, Stack } from '../../ui';

/** A bulk preview has less room, so its drops share one notice. */
function describeDrops({ drops, bulk }: Plan): string[] {
  if (!bulk || drops.size === 0) return [...drops.keys()];
  const lines = Array.from(drops, ([drop, count]) => `${formatQuantity(count, 'key')}: ${drop}`);
  return [lines.join('\n')];
}

/** What the plan would drop, then whatever else its planner wants known. */
export function PlanWarnings({ plan }: { plan: Plan }) {
  if (plan.drops.size + plan.warnings.length === 0) return null;
  return (
    <Stack gap="sm">
      {describeDrops(plan).map((drops) => (
        <Notice key={drops} tone="danger">
          {drops}
        </Notice>
      ))}
      {plan.warnings.map(({ level, message }) => (
        <Notice key={message} tone={level === 'danger' ? 'danger' : 'neutral'}>
          {message}
        </Notice>
      ))}
    </Stack>
  );
}

import type { Plan } from '@cloud-kv/core';
import { formatQuantity, Notice, Stack } from '../../ui';

/** What the plan would drop, then whatever else its planner wants known. */
export function PlanWarnings({ plan }: { plan: Plan }) {
  if (plan.drops.size + plan.warnings.length === 0) return null;
  return (
    <Stack gap="sm">
      {Array.from(plan.drops, ([drop, count]) => (
        <Notice key={drop} tone="danger">
          {plan.bulk ? `${formatQuantity(count, 'key')}: ${drop}` : drop}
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

import type { Plan } from '@cloud-kv/core';
import { Notice, Stack } from '../../ui';

type Props = {
  /** What keys would lose without the user having typed it away. */
  drops: readonly string[];
  warnings: Plan['warnings'];
};

/** What the plan would drop, then whatever else its planner wants known. */
export function PlanWarnings({ drops, warnings }: Props) {
  if (drops.length + warnings.length === 0) return null;
  return (
    <Stack gap="sm">
      {drops.map((drop) => (
        <Notice key={drop} tone="danger">
          {drop}
        </Notice>
      ))}
      {warnings.map(({ level, message }) => (
        <Notice key={message} tone={level === 'danger' ? 'danger' : 'neutral'}>
          {message}
        </Notice>
      ))}
    </Stack>
  );
}

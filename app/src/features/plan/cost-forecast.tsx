import type { Plan } from '@cloud-kv/core';
import { Fact, formatCount, formatDuration, formatQuantity } from '../../ui';

export function CostForecast({ plan }: { plan: Plan }) {
  const { reads, writes, deletes, requests, seconds } = plan.forecast('exact');
  const billed = Object.entries({ read: reads, write: writes, delete: deletes })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatQuantity(count, noun))
    .join(', ');
  const effort =
    plan.readers.length > 1
      ? `${formatCount(requests)} requests exact, ${formatCount(plan.forecast('fast').requests)} fast`
      : `${formatQuantity(requests, 'request')}, about ${formatDuration(seconds * 1000)}`;

  return <Fact label="Forecast">{`${billed}\n${effort}`}</Fact>;
}

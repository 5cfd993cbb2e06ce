import type { Plan } from '@cloud-kv/core';
import { Notice } from '../../ui';
import { describeExpiry } from './plan-words';

/** A bulk change of expiration is a delayed delete, which "Overwrite" does not convey. */
export function NewExpiry({ plan }: { plan: Plan }) {
  const { after } = plan.row(0);
  if (!after || (after.ttl === undefined && after.expiration === null)) return null;
  return (
    <Notice tone="warning" title={`New expiration: ${describeExpiry(after)}`}>
      Cloudflare then deletes these keys.
    </Notice>
  );
}

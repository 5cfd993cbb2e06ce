import { valueBytes, type KeyChange, type KeySnapshot, type Plan } from '@cloud-kv/core';
import { useMemo } from 'react';
import {
  Badge,
  Divider,
  Fact,
  formatBytes,
  formatDateTime,
  formatDuration,
  Stack,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { ValueDiff } from '../values';
import { OPERATIONS } from './marks';

const sizeOf = ({ size }: KeySnapshot) => (size === null ? 'Unknown' : formatBytes(size));

export function describeExpiry({ expiration, ttl }: KeySnapshot): string {
  if (ttl !== undefined) return `${formatDuration(ttl * 1000)} after the write`;
  return expiration === null ? 'Never' : formatDateTime(expiration * 1000);
}

const metadataOf = ({ metadata }: KeySnapshot) =>
  metadata === null ? 'None' : visibleText(metadata);

/** One operation, with what the key holds before and after it. */
export function ChangeCard({ plan, index }: { plan: Plan; index: number }) {
  const { op, name, from, before, after } = plan.row(index);
  const change = plan.changes[index];
  const sides = { before, after };
  // The delete that ends a rename loses nothing: its value was shown with the write.
  const endsRename = op === 'delete' && plan.size > 1 && index > 0;

  return (
    <Stack>
      <Divider />
      <Stack gap="sm">
        <Badge {...OPERATIONS[op]} />
        <StoredText text={name} wrap />
      </Stack>
      {endsRename ? (
        <Text variant="caption" color="muted">
          Only once the write above is confirmed
        </Text>
      ) : (
        <Stack gap="xs">
          {from !== undefined && from !== name && (
            <Fact label={op === 'ns_rename' ? 'Old title' : 'From'}>
              <StoredText text={from} wrap />
            </Fact>
          )}
          <BeforeAfter label="Size" describe={sizeOf} {...sides} />
          <BeforeAfter label="Expiration" describe={describeExpiry} {...sides} />
          <BeforeAfter label="Metadata" describe={metadataOf} {...sides} />
        </Stack>
      )}
      {change && !endsRename && <Difference change={change} />}
    </Stack>
  );
}

type SidesProps = {
  label: string;
  describe: (snapshot: KeySnapshot) => string;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
};

function BeforeAfter({ label, describe, before, after }: SidesProps) {
  const was = before && describe(before);
  const will = after && describe(after);
  if (was === null && will === null) return null;
  const changes = was !== null && will !== null && was !== will;
  return (
    <Fact label={label}>
      {changes ? (
        <Text variant="mono" aria-label={`Before: ${was}. After: ${will}`} role="group">
          <Text variant="mono" color="muted">
            {was} →{' '}
          </Text>
          <Text variant="mono" color="warning">
            {will}
          </Text>
        </Text>
      ) : (
        <Text variant="mono">{will ?? was}</Text>
      )}
    </Fact>
  );
}

function Difference({ change: { before, after } }: { change: KeyChange }) {
  const sides = useMemo(
    () => ({ before: before && valueBytes(before), after: after && valueBytes(after) }),
    [before, after],
  );
  return <ValueDiff {...sides} />;
}

import { type KeySnapshot, type Plan } from '@cloud-kv/core';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Divider,
  Fact,
  formatBytes,
  Span,
  Stack,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { MetadataFact, ValueDiff } from '../values';
import { OPERATIONS } from './marks';
import { describeExpiry } from './plan-words';

const FITS_ONE_LINE = 24;

const sizeOf = ({ size }: KeySnapshot) => (size === null ? 'Unknown' : formatBytes(size));

const metadataOf = ({ metadata }: KeySnapshot) =>
  metadata === null ? 'None' : visibleText(metadata);

/** One operation, with what the key holds before and after it. */
export function ChangeCard({ plan, index }: { plan: Plan; index: number }) {
  const { op, name, from, before, after } = plan.row(index);
  const change = plan.changes[index];
  const sides = { before, after };
  const keptMetadata = before?.metadata === after?.metadata && after?.metadata;
  // The delete that ends a rename loses nothing: its value was shown with the write.
  const endsRename = op === 'delete' && plan.size > 1 && index > 0;

  return (
    <Stack>
      <Divider />
      <Stack gap="sm">
        <Badge {...OPERATIONS[op]} />
        <StoredText text={name} wrap style={styles.name} />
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
          {keptMetadata ? (
            <MetadataFact json={keptMetadata} />
          ) : (
            <BeforeAfter label="Metadata" describe={metadataOf} stored {...sides} />
          )}
        </Stack>
      )}
      {change && !endsRename && <ValueDiff before={change.before} after={change.after} />}
    </Stack>
  );
}

type SidesProps = {
  label: string;
  describe: (snapshot: KeySnapshot) => string;
  /** It shows what the user stored, not the app's words. */
  stored?: boolean;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
};

function BeforeAfter({ label, describe, stored, before, after }: SidesProps) {
  const was = before && describe(before);
  const will = after && describe(after);
  if (was === null && will === null) return null;
  const changes = was !== null && will !== null && was !== will;
  return (
    <Fact label={label}>
      <Text variant={stored ? 'mono' : 'body'} style={styles.fact}>
        {changes && (
          <Span color="muted">
            {was}
            {was.length + will.length > FITS_ONE_LINE ? '\n' : ' '}→{' '}
          </Span>
        )}
        <Span color={changes ? 'warning' : undefined}>{will ?? was}</Span>
      </Text>
    </Fact>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  fact: { fontSize: 14, lineHeight: 20 },
});

import {
  snapshotOf,
  type KeyChange,
  type KeySnapshot,
  type NamespacePlan,
  type Operation,
} from '@cloud-kv/core';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Fact,
  formatBytes,
  Inline,
  Span,
  Stack,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { MetadataFact, ValueDiff } from '../values';
import { adds, removes, replaces, type Mark } from './marks';
import { PendingAnswer } from './pending-answer';
import { describeExpiry } from './plan-words';

const FITS_ONE_LINE = 24;

const sizeOf = ({ size }: KeySnapshot) => (size === null ? 'Unknown' : formatBytes(size));

const metadataOf = ({ metadata }: KeySnapshot) =>
  metadata === null ? 'None' : visibleText(metadata);

function markFor({ before, after }: KeyChange): Mark {
  if (!after) return removes('Delete');
  return before ? replaces('Overwrite') : adds('Write new');
}

type DetailsProps = {
  change: KeyChange;
  /** The name that it is copied from. */
  from?: string;
  /** Among many keys, what stays as it is goes unsaid. */
  isBrief?: boolean;
};
type CardProps = Omit<DetailsProps, 'from'> & { operation: Operation };

/** One key of a plan that is shown whole. A move has two. */
export function ChangeCard({ operation, change, isBrief }: CardProps) {
  const { action, source, value } = operation;
  const endsMove = action === 'move' && change.after === null;
  const from = value && !endsMove ? source : undefined;

  return (
    <Stack>
      <Heading mark={markFor(change)} name={change.name} />
      <PendingAnswer written={change.before} answered={change.answered} />
      {endsMove ? (
        <Text variant="caption" color="muted">
          Only once the write above is confirmed
        </Text>
      ) : (
        <ChangeDetails change={change} from={from?.name} isBrief={isBrief} />
      )}
      {from && action === 'put' && (
        <PendingAnswer
          written={from.expects as KeyChange['before']}
          answered={from.answered}
          ofSource
        />
      )}
    </Stack>
  );
}

/** What a key holds before and after, its value first.  */
export function ChangeDetails({ change, from, isBrief }: DetailsProps) {
  const [before = null, after = null] = [change.before, change.after].map(
    (it) => it && snapshotOf(it),
  );
  const sides = { before, after, isBrief };
  const keptMetadata = !isBrief && before?.metadata === after?.metadata && after?.metadata;
  return (
    <>
      <ValueDiff before={change.before} after={change.after} />
      <Stack gap="xs">
        {from !== undefined && from !== change.name && (
          <Fact label="From">
            <StoredText text={from} wrap />
          </Fact>
        )}
        {!isBrief && <BeforeAfter label="Size" describe={sizeOf} {...sides} />}
        <BeforeAfter label="Expiration" describe={describeExpiry} {...sides} />
        {keptMetadata ? (
          <MetadataFact json={keptMetadata} />
        ) : (
          <BeforeAfter label="Metadata" describe={metadataOf} stored {...sides} />
        )}
      </Stack>
    </>
  );
}

export function NamespaceCard({ change }: Pick<NamespacePlan, 'change'>) {
  if (change.action === 'create')
    return <Heading mark={adds('Create namespace')} name={change.title} />;
  if (change.action === 'delete')
    return <Heading mark={removes('Delete namespace')} name={change.namespace.title} />;
  return (
    <Stack>
      <Heading mark={replaces('Rename')} name={change.title} />
      <Fact label="Old title">
        <StoredText text={change.namespace.title} wrap />
      </Fact>
    </Stack>
  );
}

function Heading({ mark, name }: { mark: Mark; name: string }) {
  return (
    <Inline wrap>
      <Badge {...mark} />
      <StoredText text={name} wrap style={styles.name} />
    </Inline>
  );
}

type SidesProps = {
  label: string;
  describe: (snapshot: KeySnapshot) => string;
  /** It shows what the user stored, not the app's words. */
  stored?: boolean;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
  isBrief?: boolean;
};

function BeforeAfter({ label, describe, stored, before, after, isBrief }: SidesProps) {
  const was = before && describe(before);
  const will = after && describe(after);
  if (was === will && (isBrief || was === null)) return null;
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

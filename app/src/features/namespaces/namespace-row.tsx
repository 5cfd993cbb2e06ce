import type { Namespace, Size } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarks, type Marks } from '../../state/namespace-marks';
import { useKnownSize } from '../../state/usage';
import { Badge, formatBytes, Inline, Row, StoredText, Text, visibleText } from '../../ui';
import { describeMarks, EnvironmentBadge } from '../labels';

export const jurisdictionName = (code: string) =>
  code === 'fedramp' ? 'FedRAMP' : code.toUpperCase();

/** A title of up to this many characters shares one line with its label. */
const SHORT_TITLE = 20;
const MOST_LINES = 3;

type Props = {
  namespace: Namespace;
  /** How much of the title it shares with a neighbour. */
  stem: number;
  selected: boolean;
  action?: ReactNode;
  onPress: () => void;
};

/** All that a row says of a namespace after its title and label. */
const traitsOf = ({ jurisdiction, instant }: Namespace, { hidden }: Marks) =>
  [
    jurisdiction && jurisdictionName(jurisdiction),
    instant && 'Instant',
    hidden && 'Hidden',
  ].flatMap((it) => it || []);

/** Its size and its Worker, once Overview or a review has learned them. */
function describeUse(size: Size | null, { bindings }: Marks): string[] {
  // Replies come in any order, and the row should not change with it.
  const ownersOf = (areWorkers: boolean) =>
    bindings
      .flatMap(({ kind, owner }) => ((kind === 'worker') === areWorkers ? visibleText(owner) : []))
      .sort();
  const [first, ...others] = new Set([...ownersOf(true), ...ownersOf(false)]);
  return [
    size && `about ${formatBytes(size.bytes)}`,
    others.length > 0 ? `${first} and ${others.length} more` : first,
  ].flatMap((it) => it ?? []);
}

/** A long title is shown whole: its shared start small and dim, above what tells it apart. */
export function NamespaceRow({ namespace, stem, ...row }: Props) {
  const { title } = namespace;
  const marks = useMarks()(namespace);
  const traits = traitsOf(namespace, marks);
  const use = describeUse(useKnownSize(namespace), marks);
  const cut = title.length > SHORT_TITLE ? stem : 0;
  const lines = { wrap: true, numberOfLines: MOST_LINES };
  return (
    <Row
      {...row}
      dense
      label={[visibleText(title), ...describeMarks(marks), ...traits, ...use].join(', ')}
      subtitle={
        use.length > 0 && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {use.join(' · ')}
          </Text>
        )
      }
      title={
        <View>
          {cut > 0 && (
            <StoredText {...lines} text={title.slice(0, cut)} variant="monoSmall" color="muted" />
          )}
          <Inline gap="none" wrap style={styles.line}>
            <StoredText {...lines} text={title.slice(cut)} style={styles.own} />
            <EnvironmentBadge namespace={namespace} quiet />
            {traits.map((trait) => (
              <Badge key={trait} label={trait} />
            ))}
          </Inline>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 6, rowGap: 2 },
  own: { marginRight: 'auto' },
});

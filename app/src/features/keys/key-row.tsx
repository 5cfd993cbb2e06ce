import {
  fitsInPath,
  planSetFlag,
  segmentLabel,
  type Flag,
  type Namespace,
  type SearchHit,
} from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeySelection } from '../../state/key-selection';
import {
  Badge,
  formatRelative,
  Icon,
  Inline,
  Row,
  Span,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { DOUBTS } from '../freshness';
import { FlagSwitch, MASK, RevealButton } from '../pins';
import { useReview } from '../plan';
import { FittedName } from './fitted-name';
import { CONTROL_WIDTH, metadataCells, TableCells, type Columns } from './key-table';
import { CellText, isSecret, jsonCell, spoken, valueCell } from './row-cell';
import type { OpenRowMenu } from './row-menu';
import type { RowSight } from './use-row-values';

const SOON_MS = 3_600_000;

const MARKS = { written: DOUBTS.lagging.title, deleted: 'Just deleted, and still listed' };

type Props = RowSight & {
  namespace: Namespace;
  entry: SearchHit;
  /** The length of its branch's prefix. A search may match any part, so a hit has none and wraps. */
  stem?: number;
  columns?: Columns;
  /** What a search of values looked for. */
  sought?: string;
  /** The server's time in milliseconds. */
  now: number;
  selected?: boolean;
  /** Set while many keys are being selected. A press then ticks the key instead of opening it. */
  checked?: boolean;
  disabled?: boolean;
  selection: KeySelection;
  onOpen: (namespaceId: string, name: string) => void;
  onMenu: OpenRowMenu;
};

/** Memoised, so that a value arriving or a tick elsewhere draws no other row again. */
export const KeyRow = memo(function KeyRow(props: Props) {
  const { namespace, entry, stem, columns, checked, isRevealed } = props;
  const { name, expiration, excerpt, pending } = entry;
  const review = useReview();
  const title = visibleText(name);
  const selecting = checked !== undefined;
  const toggle = () => props.selection.toggle(namespace.id, entry);

  const read = typeof props.value === 'object' ? props.value : null;
  const found = read?.kind === 'found' ? read : null;
  const mark = pending ? MARKS[pending] : read?.doubt && DOUBTS[read.doubt].title;
  const expiry = expiration === null ? null : describeExpiry(expiration * 1000, props.now);
  const emptySegment = stem === name.length ? segmentLabel('') : null;
  // A value stands beside the metadata that was read with it, which may be newer than the listing.
  const json = found ? found.metadata : entry.metadata;
  const value = read && valueCell(read);
  const fields = columns
    ? metadataCells(json, columns)
    : [json !== null && props.showsMetadata ? jsonCell(json) : null];
  const hit = excerpt ? { text: excerpt, isSecret: !!entry.isSecret } : null;
  const flag = !selecting && fitsInPath(namespace, name) ? found?.flag : null;

  const reviewFlip = ({ on }: Flag) => review((kv) => planSetFlag(kv, { namespace, name }, !on));
  const control = flag ? (
    <FlagSwitch
      {...{ namespace, flag }}
      name={title}
      wordless={!!columns}
      onFlip={() => reviewFlip(flag)}
    />
  ) : (
    [value, hit, ...fields].some(isSecret) && (
      <RevealButton
        name={title}
        isMasked={!isRevealed}
        onPress={() => props.onReveal(isRevealed ? null : name)}
      />
    )
  );

  const storedName =
    stem !== undefined ? <FittedName name={name} stem={stem} /> : <StoredText text={name} wrap />;
  const nameLine = emptySegment ? (
    <Inline gap="xs">
      <StoredText text={name} dimmed={stem} />
      <Text variant="caption" color="muted">
        {emptySegment}
      </Text>
    </Inline>
  ) : (
    storedName
  );
  const valueLine = value && <CellText cell={value} isRevealed={isRevealed} />;
  const fieldLines = fields.map(
    (cell, at) => cell && <CellText key={at} cell={cell} isRevealed={isRevealed} quiet />,
  );
  const badge = expiry && <Badge icon={Timer} label={expiry.label} tone={expiry.tone} />;
  const description = [
    value && spoken(value, isRevealed),
    ...fields.map(
      (cell, at) => cell && `${columns?.fields[at] ?? 'metadata'}: ${spoken(cell, isRevealed)}`,
    ),
  ];

  return (
    <Row
      {...{ checked, selected: props.selected, disabled: props.disabled }}
      label={[title, emptySegment, pending && mark, expiry?.spoken, hit && spoken(hit, isRevealed)]
        .filter(Boolean)
        .join(', ')}
      description={[...description, !pending && mark].filter(Boolean).join(', ')}
      icon={selecting ? undefined : KeyRound}
      dense
      title={
        columns ? (
          <TableCells
            columns={columns}
            name={nameLine}
            value={valueLine}
            expiration={badge}
            metadata={fieldLines}
          />
        ) : (
          <View style={[styles.lines, !!props.value && !!fieldLines[0] && styles.threeLines]}>
            {nameLine}
            {excerpt && (
              <Excerpt text={isSecret(hit) && !isRevealed ? MASK : excerpt} sought={props.sought} />
            )}
            {!flag && valueLine}
            {fieldLines[0] && (
              <Inline gap="xs">
                <Icon icon={Tag} size={11} />
                {fieldLines[0]}
              </Inline>
            )}
          </View>
        )
      }
      subtitle={
        mark && (
          <Text variant="caption" color="warning">
            {mark}
          </Text>
        )
      }
      trailing={!columns && badge}
      action={columns ? <View style={styles.control}>{control}</View> : control}
      onPress={selecting ? toggle : () => props.onOpen(namespace.id, name)}
      onLongPress={toggle}
      onMenu={(at) => props.onMenu({ namespace, entry }, at)}
    />
  );
});

function describeExpiry(at: number, now: number) {
  if (at <= now) return { label: 'expired', spoken: 'expired', tone: 'danger' } as const;
  const label = formatRelative(at, now);
  return {
    label,
    spoken: `expires ${label}`,
    tone: at - now < SOON_MS ? 'warning' : 'neutral',
  } as const;
}

/** The piece of a value that a search found, with the words that were sought standing out. */
function Excerpt({ text, sought = '' }: { text: string; sought?: string }) {
  const shown = visibleText(text);
  const start = shown.toLowerCase().indexOf(sought.toLowerCase());
  const end = start + sought.length;
  return (
    <Text variant="monoSmall" color="muted" numberOfLines={1}>
      {start === -1 ? (
        shown
      ) : (
        <>
          {shown.slice(0, start)}
          <Span color="text" style={{ fontWeight: '700' }}>
            {shown.slice(start, end)}
          </Span>
          {shown.slice(end)}
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, justifyContent: 'center' },
  // Two lines fit any row. The room for a third is kept, so that none moves as the values arrive.
  threeLines: { minHeight: 60 },
  control: { width: CONTROL_WIDTH, flexDirection: 'row', justifyContent: 'flex-end' },
});

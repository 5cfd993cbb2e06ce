import { segmentLabel, type SearchHit } from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import type { KeySelection } from '../../state/key-selection';
import { Badge, formatRelative, Inline, Row, StoredText, Text, visibleText } from '../../ui';
import { DOUBTS } from '../freshness';
import { Excerpt } from './excerpt';

const SOON_MS = 3_600_000;

const MARKS = { written: DOUBTS.lagging.title, deleted: 'Just deleted, and still listed' };

type Props = {
  namespaceId: string;
  entry: SearchHit;
  /** The length of the prefix that the row shares with its neighbours. */
  dimmed?: number;
  /** Shows the whole name, since the part that a search matched may be anywhere in it. */
  wrap?: boolean;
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
};

/** Memoised, so that a page arriving or a tick elsewhere draws no row again. */
export const KeyRow = memo(function KeyRow(props: Props) {
  const { namespaceId, entry, dimmed, wrap, sought, now, selection, onOpen, ...state } = props;
  const { name, expiration, excerpt, pending } = entry;
  const mark = pending && MARKS[pending];
  const expiry = expiration === null ? null : describeExpiry(expiration * 1000, now);
  const emptySegment = dimmed === name.length ? segmentLabel('') : null;
  const selecting = state.checked !== undefined;
  const toggle = () => selection.toggle(namespaceId, entry);
  const storedName = <StoredText text={name} dimmed={dimmed} wrap={wrap} />;

  return (
    <Row
      {...state}
      label={[visibleText(name), emptySegment, mark, expiry?.spoken, excerpt]
        .filter(Boolean)
        .join(', ')}
      icon={selecting ? undefined : KeyRound}
      title={
        emptySegment ? (
          <Inline gap="xs">
            {storedName}
            <Text variant="caption" color="muted">
              {emptySegment}
            </Text>
          </Inline>
        ) : (
          storedName
        )
      }
      subtitle={
        mark ? (
          <Text variant="caption" color="warning">
            {mark}
          </Text>
        ) : (
          excerpt && <Excerpt text={excerpt} sought={sought} />
        )
      }
      trailing={expiry && <Badge icon={Timer} label={expiry.label} tone={expiry.tone} />}
      onPress={selecting ? toggle : () => onOpen(namespaceId, name)}
      onLongPress={toggle}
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

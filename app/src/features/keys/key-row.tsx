import { segmentLabel, type SearchHit } from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import { Badge, formatRelative, Inline, Row, StoredText, Text, visibleText } from '../../ui';

const SOON_MS = 3_600_000;

type Props = {
  entry: SearchHit;
  /** The length of the prefix that the row shares with its neighbours. */
  dimmed?: number;
  /** The server's time in milliseconds. */
  now: number;
  selected?: boolean;
  /** Set while many keys are being selected. */
  checked?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function KeyRow({ entry: { name, expiration, excerpt }, dimmed, now, ...row }: Props) {
  const expiry = expiration === null ? null : describeExpiry(expiration * 1000, now);
  const emptySegment = dimmed === name.length ? segmentLabel('') : null;

  return (
    <Row
      {...row}
      label={[visibleText(name), emptySegment, expiry?.spoken, excerpt].filter(Boolean).join(', ')}
      icon={row.checked === undefined ? KeyRound : undefined}
      title={
        <Inline gap="xs">
          <StoredText text={name} dimmed={dimmed} />
          {emptySegment && (
            <Text variant="caption" color="muted">
              {emptySegment}
            </Text>
          )}
        </Inline>
      }
      subtitle={
        excerpt && (
          <Text variant="monoSmall" color="muted" numberOfLines={2}>
            {visibleText(excerpt)}
          </Text>
        )
      }
      trailing={expiry && <Badge icon={Timer} label={expiry.label} tone={expiry.tone} />}
    />
  );
}

function describeExpiry(at: number, now: number) {
  if (at <= now) return { label: 'expired', spoken: 'expired', tone: 'danger' } as const;
  const label = formatRelative(at, now);
  return {
    label,
    spoken: `expires ${label}`,
    tone: at - now < SOON_MS ? 'warning' : 'neutral',
  } as const;
}

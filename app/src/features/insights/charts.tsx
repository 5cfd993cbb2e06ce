import { segmentLabel, type ExpiryRange, type NamespaceInsights } from '@cloud-kv/core';
import { push } from '../../navigation';
import {
  formatCount,
  formatQuantity,
  Inline,
  Section,
  Stack,
  StoredText,
  Text,
  visibleText,
  type Tone,
} from '../../ui';
import { EXPIRY_LABELS, showBranch } from '../keys';
import { ChartBar } from './chart-bar';

const EXPIRY_TONES: Partial<Record<ExpiryRange, Tone>> = { hour: 'warning', never: 'neutral' };

type Props = { namespaceId: string; insights: NamespaceInsights };

export function Charts({ namespaceId, insights }: Props) {
  const { keys, path, largestBranches, otherKeys, expiry } = insights;
  const never = expiry.find(({ range }) => range === 'never')?.count ?? 0;
  const under = path.length > 0 ? ` in ${visibleText(path.map(segmentLabel).join(' › '))}` : '';

  return (
    <>
      <Inline padded wrap>
        <Figure value={keys} label={keys === 1 ? 'key' : 'keys'} />
        <Figure value={keys - never} label="expiring" />
        <Figure value={insights.withMetadata} label="with metadata" />
      </Inline>
      <Section
        title={`Largest branches${under}`}
        footer={
          largestBranches.length === 0
            ? 'No key name has a ":" or "/" in it.'
            : otherKeys > 0
              ? `And ${formatQuantity(otherKeys, 'key')} outside these branches.`
              : undefined
        }
      >
        {largestBranches.map(({ segment, count, complete }) => (
          <ChartBar
            key={segment}
            name={visibleText(segmentLabel(segment))}
            title={<StoredText text={segmentLabel(segment)} />}
            count={count}
            atLeast={!complete}
            longest={largestBranches[0]!.count}
            total={keys}
            onPress={() => showBranch(namespaceId, [...path, segment])}
          />
        ))}
      </Section>
      <Section title="When keys expire">
        {expiry.map(({ range, count }) => (
          <ChartBar
            key={range}
            name={EXPIRY_LABELS[range]}
            count={count}
            longest={Math.max(...expiry.map((bar) => bar.count))}
            total={keys}
            tone={EXPIRY_TONES[range]}
            onPress={() => push('Search', { namespaceId, expiry: range })}
          />
        ))}
      </Section>
    </>
  );
}

function Figure({ value, label }: { value: number; label: string }) {
  return (
    <Stack accessible gap="none" style={{ flexGrow: 1 }}>
      <Text variant="title" tabular>
        {formatCount(value)}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Stack>
  );
}

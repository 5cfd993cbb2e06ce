import { segmentLabel, type ExpiryRange, type NamespaceInsights } from '@cloud-kv/core';
import { openBranch, push } from '../../navigation';
import {
  formatCount,
  formatQuantity,
  Inline,
  Notice,
  Section,
  Stack,
  StoredText,
  Text,
  visibleText,
  type Tone,
} from '../../ui';
import { EXPIRY_LABELS } from '../expiration';
import { ChartBar } from './chart-bar';

const EXPIRY_TONES: Partial<Record<ExpiryRange, Tone>> = { hour: 'warning', never: 'neutral' };

type Props = {
  namespaceId: string;
  insights: NamespaceInsights;
  /** The namespace has more keys than were counted. */
  isPartial: boolean;
};

export function Charts({ namespaceId, insights, isPartial }: Props) {
  const { keys, path, largestBranches, otherKeys, expiry } = insights;
  const never = expiry.find(({ range }) => range === 'never')?.count ?? 0;
  const under = path.length > 0 ? ` in ${visibleText(path.map(segmentLabel).join(' › '))}` : '';
  const soFar = isPartial ? ', of the loaded keys' : '';

  return (
    <>
      {isPartial && (
        <Stack padded style={{ paddingBottom: 0 }}>
          <Notice tone="warning" title="Not every key is counted">
            Keys load in the order of their names, so the rest may look quite different. Load All
            counts them.
          </Notice>
        </Stack>
      )}
      <Inline padded wrap>
        <Figure atLeast={isPartial} value={keys} label={keys === 1 ? 'key' : 'keys'} />
        <Figure atLeast={isPartial} value={keys - never} label="expiring" />
        <Figure atLeast={isPartial} value={insights.withMetadata} label="with metadata" />
      </Inline>
      <Section
        title={`Largest branches${under}${soFar}`}
        footer={
          largestBranches.length === 0
            ? `No ${isPartial ? 'loaded ' : ''}key's name has a ":" or "/" in it.`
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
            onPress={() => openBranch(namespaceId, [...path, segment])}
          />
        ))}
      </Section>
      <Section title={`When keys expire${soFar}`}>
        {expiry.map(({ range, count }) => (
          <ChartBar
            key={range}
            name={EXPIRY_LABELS[range]}
            count={count}
            longest={Math.max(...expiry.map((bar) => bar.count))}
            atLeast={isPartial}
            // A share of the first names says nothing of the namespace's.
            total={isPartial ? undefined : keys}
            tone={EXPIRY_TONES[range]}
            onPress={() => push('Search', { namespaceId, expiry: range })}
          />
        ))}
      </Section>
    </>
  );
}

function Figure({ value, atLeast, label }: { value: number; atLeast: boolean; label: string }) {
  return (
    <Stack accessible gap="none" style={{ flexGrow: 1 }}>
      <Text variant="title" tabular>
        {formatCount(value) + (atLeast ? '+' : '')}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Stack>
  );
}

import type { InspectedValue, KeyEntry } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import {
  Badge,
  Fact,
  formatBytes,
  formatDateTime,
  formatQuantity,
  formatRelative,
  Inline,
  shortened,
  Stack,
  StoredText,
  Text,
} from '../../ui';
import { useServerNow } from '../freshness';
import { FoldedFact, MetadataFact, TYPE_NAMES } from '../values';

/** A longer name is shortened in the header, so it is given here in full. */
const NAME_FITS_HEADER = 24;

function Expiration({ at }: { at: number }) {
  const now = useServerNow(1000);
  const relative = formatRelative(at, now);
  return (
    <Fact label="Expiration">
      <Inline wrap style={{ rowGap: 0 }}>
        <Text variant="caption" tabular>
          {formatDateTime(at)}
        </Text>
        <Badge
          label={at > now ? relative : `expired ${relative}`}
          tone={at > now ? 'neutral' : 'danger'}
        />
      </Inline>
    </Fact>
  );
}

function sizeInWords(size: number): string {
  const [rounded, exact] = [formatBytes(size), formatQuantity(size, 'byte')];
  return rounded === exact ? exact : `${rounded} (${exact})`;
}

type Props = {
  entry: KeyEntry;
  value?: InspectedValue;
  /** Further facts. */ children?: ReactNode;
};

export function KeyFacts({ entry, value, children }: Props) {
  const { name, metadata } = entry;
  return (
    <Stack gap="sm">
      {name.length > NAME_FITS_HEADER && (
        <FoldedFact label="Key" length={name.length}>
          {(limit) => <StoredText wrap text={shortened(name, limit)} />}
        </FoldedFact>
      )}
      {value && (
        <Fact label="Type">
          <Inline wrap>
            <Badge label={TYPE_NAMES[value.type]} tone="accent" />
            <Text variant="caption" tabular>
              {sizeInWords(value.bytes.length)}
            </Text>
          </Inline>
        </Fact>
      )}
      {entry.expiration === null ? (
        <Fact label="Expiration">Never</Fact>
      ) : (
        <Expiration at={entry.expiration * 1000} />
      )}
      {metadata === null ? <Fact label="Metadata">None</Fact> : <MetadataFact json={metadata} />}
      {children}
    </Stack>
  );
}

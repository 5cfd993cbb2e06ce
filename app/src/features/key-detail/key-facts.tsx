import type { InspectedValue, KeyEntry } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Fact,
  formatBytes,
  formatDateTime,
  formatQuantity,
  formatRelative,
  Inline,
  LONGEST_TITLE,
  shortened,
  space,
  Stack,
  StoredText,
  Text,
} from '../../ui';
import { useAge, useServerNow } from '../freshness';
import { FoldedFact, MetadataFact, TYPE_NAMES } from '../values';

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

/** A fact of a word or two, which shares its line. */
function Brief({ label, children }: { label: string; children: string }) {
  return (
    <Inline accessible gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" tabular>
        {children}
      </Text>
    </Inline>
  );
}

function Checked({ at }: { at: number }) {
  return <Brief label="Checked">{useAge(at)}</Brief>;
}

type Props = {
  name: string;
  /** Absent until the key is read or listed, and where there is no such key. */
  entry: KeyEntry | null;
  value?: InspectedValue;
  /** When Cloudflare answered with what is shown, or confirmed its write. */
  checkedAt: number | null;
  /** It stands beside the key's age. */
  refresh: ReactNode;
};

/** Only a fact that holds something of the user's gets a line of its own. */
export function KeyFacts({ name, entry, value, checkedAt, refresh }: Props) {
  return (
    <Stack gap="xs">
      <Inline gap="none" style={styles.quiet}>
        <Inline wrap grow style={styles.briefs}>
          {value && (
            <Inline wrap style={{ flexShrink: 1, rowGap: 0 }}>
              <Badge label={TYPE_NAMES[value.type]} tone="accent" />
              <Text variant="caption" tabular>
                {sizeInWords(value.bytes.length)}
              </Text>
            </Inline>
          )}
          {checkedAt !== null && <Checked at={checkedAt} />}
          {(entry?.expiration === null || entry?.metadata === null) && (
            <Inline wrap style={styles.briefs}>
              {entry.expiration === null && <Brief label="Expiration">Never</Brief>}
              {entry.metadata === null && <Brief label="Metadata">None</Brief>}
            </Inline>
          )}
        </Inline>
        {refresh}
      </Inline>
      {name.length > LONGEST_TITLE && (
        <FoldedFact label="Key" length={name.length}>
          {(limit) => <StoredText wrap text={shortened(name, limit)} />}
        </FoldedFact>
      )}
      {entry && entry.expiration !== null && <Expiration at={entry.expiration * 1000} />}
      {entry && entry.metadata !== null && <MetadataFact json={entry.metadata} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The refresh button is larger than it looks, and reaches into the margins.
  quiet: { marginTop: -space.sm, marginRight: -space.md },
  briefs: { columnGap: space.lg, rowGap: 2, flexShrink: 1 },
});

import type { BulkRow } from '@cloud-kv/core';
import {
  formatDateTime,
  formatDuration,
  Row,
  Section,
  StoredText,
  Text,
  visibleText,
} from '../../ui';

const KEYS_SHOWN = 3;
const EXCERPT_LENGTH = 160;

/** A cell may be megabytes long. */
export const excerpt = (text: string) =>
  visibleText(text.slice(0, EXCERPT_LENGTH)) + (text.length > EXCERPT_LENGTH ? '…' : '');

/** Text from the file, already made visible. */
export function SampleText({ text, muted }: { text: string; muted?: boolean }) {
  return (
    <Text variant="monoSmall" color={muted ? 'muted' : 'text'} numberOfLines={muted ? 1 : 2}>
      {text}
    </Text>
  );
}

function SampleKey({ row }: { row: BulkRow }) {
  if ('problem' in row) {
    const title = `Row ${row.row}${row.name ? `: ${excerpt(row.name)}` : ''}`;
    return <Row title={title} subtitle={row.problem} tone="danger" />;
  }
  const { name, value, base64, expiration, ttl, metadata } = row.record;
  const shownValue = base64 ? `Base64: ${excerpt(value)}` : excerpt(value) || '(empty)';
  const facts = [
    metadata !== null && `Metadata ${excerpt(metadata)}`,
    ttl !== undefined && `Expires after ${formatDuration(ttl * 1000)}`,
    expiration !== null && `Expires ${formatDateTime(expiration * 1000)}`,
  ].filter((fact) => fact !== false);
  return (
    <Row
      title={<StoredText text={name} />}
      label={[excerpt(name), shownValue, ...facts].join(', ')}
      subtitle={
        <>
          <SampleText text={shownValue} />
          {facts.map((fact) => (
            <SampleText key={fact} muted text={fact} />
          ))}
        </>
      }
    />
  );
}

function describeKept(rows: BulkRow[]): string | undefined {
  const kept = Object.keys(rows.find((row) => 'record' in row)?.keeps ?? {});
  return kept.length > 0 ? `A key that exists keeps its ${kept.join(' and ')}.` : undefined;
}

/** The first keys as they would be written. */
export function SampleKeys({ rows }: { rows: BulkRow[] }) {
  return (
    <Section
      title="The first keys"
      footer={rows.length > 0 ? describeKept(rows) : 'No row holds a key.'}
    >
      {rows.slice(0, KEYS_SHOWN).map((row) => (
        <SampleKey key={row.row} row={row} />
      ))}
    </Section>
  );
}

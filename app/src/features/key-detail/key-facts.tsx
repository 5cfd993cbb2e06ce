import { jsonSpans, type InspectedValue, type KeyEntry } from '@cloud-kv/core';
import {
  Badge,
  Fact,
  formatBytes,
  formatDateTime,
  formatQuantity,
  formatRelative,
  Inline,
  Stack,
  StoredText,
  Text,
} from '../../ui';
import { useServerNow } from '../keys';
import { CodeText, TYPE_NAMES } from '../values';

/** A longer name is shortened in the header, so it is given here in full. */
const NAME_FITS_HEADER = 24;

function Expiration({ at }: { at: number }) {
  const now = useServerNow(1000);
  const relative = formatRelative(at, now);
  return (
    <Fact label="Expiration">{`${formatDateTime(at)} · ${at > now ? relative : `expired ${relative}`}`}</Fact>
  );
}

function sizeInWords(size: number): string {
  const [rounded, exact] = [formatBytes(size), formatQuantity(size, 'byte')];
  return rounded === exact ? exact : `${rounded} (${exact})`;
}

export function KeyFacts({ entry, value }: { entry: KeyEntry; value?: InspectedValue }) {
  return (
    <Stack gap="sm">
      {entry.name.length > NAME_FITS_HEADER && (
        <Fact label="Key">
          <StoredText wrap selectable text={entry.name} />
        </Fact>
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
      <Fact label="Metadata">
        {entry.metadata === null ? (
          'None'
        ) : (
          <CodeText selectable spans={jsonSpans(entry.metadata)} />
        )}
      </Fact>
    </Stack>
  );
}

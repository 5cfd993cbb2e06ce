import { forecastReading, type Reader } from '@cloud-kv/core';
import { ScrollView } from 'react-native';
import {
  Button,
  Fact,
  formatCount,
  formatDuration,
  Notice,
  Stack,
  Text,
  type Action,
} from '../../ui';

type Props = {
  count: number;
  reader: Reader;
  incomplete: boolean;
  /** Leads back to the results of the last search. */
  back?: Action;
};

/** What a search inside values will cost, shown before anything is read. */
export function ValueCost({ count, reader, incomplete, back }: Props) {
  const { reads, requests, seconds, quotaWarning } = forecastReading(count, reader);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <Stack padded>
        {back && <Button {...back} compact />}
        <Text role="heading" aria-level={2} variant="heading">
          Every value has to be read
        </Text>
        <Stack gap="xs">
          <Fact label="Reads">{`${formatCount(reads)} of the free plan's 100,000 a day`}</Fact>
          <Fact label="Requests">{`About ${formatCount(requests)}, more for binary values`}</Fact>
          <Fact label="Time">{`About ${formatDuration(seconds * 1000)}`}</Fact>
        </Stack>
        {reader === 'exact' && (
          <Notice tone="warning">
            Bulk reads gave a wrong value or were refused, so each key is read by itself.
          </Notice>
        )}
        {quotaWarning && <Notice tone="warning">{quotaWarning}</Notice>}
        {incomplete && (
          <Notice>This covers the loaded keys only. Load All first to search every key.</Notice>
        )}
        <Text variant="caption" color="muted">
          A key prefix under Filters makes it cheaper. Compressed values are searched as stored.
        </Text>
      </Stack>
    </ScrollView>
  );
}

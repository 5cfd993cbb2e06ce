import { countAtRisk, forecastReading, type Plan } from '@cloud-kv/core';
import { Platform } from 'react-native';
import type { Review } from '../../state/review';
import { formatDuration, formatQuantity, space, Stack, SwitchRow } from '../../ui';
import { useReviewState } from './use-review-state';

const WHERE_TO = Platform.OS === 'android' ? '. You then choose a folder for it' : '';

export function RunChoices({ review, plan }: { review: Review; plan: Plan }) {
  const { wantsBackup } = useReviewState(review);
  const atRisk = countAtRisk(plan);
  const { existing } = plan;
  if (!existing && atRisk === 0) return null;
  const time = formatDuration(forecastReading(atRisk, 'exact').seconds * 1000);

  return (
    <Stack gap="none" style={{ marginHorizontal: -space.lg }}>
      {existing && (
        <SwitchRow
          label="Skip keys that exist"
          description={`${formatQuantity(existing.count, 'key is', 'keys are')} there already`}
          value={existing.skipped}
          onChange={review.toggleExisting}
        />
      )}
      {atRisk > 0 && (
        <SwitchRow
          label="Back up first"
          description={`A bulk run has no Undo. Exports the ${formatQuantity(atRisk, 'key')} at risk, in about ${time}${WHERE_TO}`}
          value={wantsBackup}
          onChange={review.toggleBackup}
        />
      )}
    </Stack>
  );
}

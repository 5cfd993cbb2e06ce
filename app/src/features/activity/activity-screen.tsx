import { HISTORY_LIMITS, isAtWork } from '@cloud-kv/core';
import History from 'lucide-react-native/icons/history';
import { useEntries, useIsKeepingHistory } from '../../state/history';
import { useJobsAtWork } from '../../state/jobs';
import { EmptyState, List, Screen } from '../../ui';
import { ActivityRow, JobRow } from './activity-row';

export function ActivityScreen() {
  // A run that is going has its row among the jobs.
  const rows = [...useJobsAtWork(), ...useEntries().filter((entry) => !isAtWork(entry))];
  const kept = useIsKeepingHistory()
    ? `on this device for ${HISTORY_LIMITS.days} days`
    : 'until the app closes';
  return (
    <Screen title="Activity" subtitle={`Kept ${kept}`} body="fill">
      {rows.length === 0 ? (
        <EmptyState
          icon={History}
          title="No changes yet"
          message="What you change appears here, and can be undone."
        />
      ) : (
        <List
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={(row) => ('job' in row ? 'job' : 'entry')}
          renderItem={({ item }) =>
            'job' in item ? <JobRow tracked={item} /> : <ActivityRow entry={item} />
          }
        />
      )}
    </Screen>
  );
}

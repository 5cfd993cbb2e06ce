import History from 'lucide-react-native/icons/history';
import { useActivity } from '../../state/activity';
import { EmptyState, List, Screen } from '../../ui';
import { ActivityRow } from './activity-row';

export function ActivityScreen() {
  const entries = useActivity();
  return (
    <Screen title="Activity" subtitle="Kept until the app closes" body="fill">
      {entries.length === 0 ? (
        <EmptyState
          icon={History}
          title="No changes yet"
          message="What you change appears here. A change to a single key can be undone."
        />
      ) : (
        <List
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ActivityRow entry={item} />}
        />
      )}
    </Screen>
  );
}

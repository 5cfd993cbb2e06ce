import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, LoadingState } from '../../ui';
import type { Progress } from './run-search';
import type { SearchSources } from './use-search-sources';

type Props = { progress?: Progress; loaded: SearchSources; onWiden?: () => void };

/** It says "No matches" only when every key was searched. */
export function NoHits({ progress, loaded, onWiden }: Props) {
  if (!progress) {
    return (
      <EmptyState
        icon={Search}
        title="Find keys by name"
        message="Names, metadata and expirations are searched on this device, among the loaded keys."
      />
    );
  }
  if (progress.running || loaded.opening) return <LoadingState label="Searching" />;

  const { searched, unread } = progress.results;
  const whole = loaded.incomplete === 0 && searched - unread === progress.total;
  return whole ? (
    <EmptyState
      icon={SearchX}
      title="No matches"
      action={onWiden && { label: 'Look in all namespaces', onPress: onWiden }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No matches so far"
      message="Not every key has been searched."
    />
  );
}

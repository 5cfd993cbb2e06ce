import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, LoadingState } from '../../ui';
import type { Progress } from './criteria';

type Props = { progress?: Progress; opening: boolean; isWhole: boolean; onWiden?: () => void };

/** It says "No matches" only when every key was searched. */
export function NoHits({ progress, opening, isWhole, onWiden }: Props) {
  if (!progress) {
    return (
      <EmptyState
        icon={Search}
        title="Find keys by name"
        message="Names, metadata and expirations are searched on this device, among the loaded keys."
      />
    );
  }
  if (progress.running || opening) return <LoadingState label="Searching" />;

  return isWhole ? (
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

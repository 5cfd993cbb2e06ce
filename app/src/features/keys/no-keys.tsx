import { keyNameProblem, type NameScope } from '@cloud-kv/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { openKey } from '../../navigation';
import { EmptyState, ErrorState, LoadingState, type Action } from '../../ui';
import type { ScopeKeys } from './use-scope-keys';

type Props = {
  namespaceId: string;
  scope: NameScope;
  loaded: ScopeKeys;
  canWrite?: boolean;
  /** A prefix that the user may have meant. */
  otherPrefix?: Action;
};

/** A scope is called empty only once its listing has ended. */
export function NoKeys({ namespaceId, scope, loaded, canWrite, otherPrefix }: Props) {
  if (!loaded.complete) {
    return loaded.error ? (
      <ErrorState
        title="Keys could not be listed"
        message={loaded.error.message}
        onRetry={loaded.loadNext}
      />
    ) : (
      <LoadingState label="Loading keys" />
    );
  }

  if (scope.kind === 'prefix') {
    const openIt = {
      label: 'Open as a key name',
      onPress: () => openKey(namespaceId, scope.prefix),
    };
    return (
      <EmptyState
        icon={SearchX}
        title="No keys match prefix"
        message="A prefix is the start of the whole key name, in the same letter case. A new key can take a minute to be listed."
        action={otherPrefix ?? (keyNameProblem(scope.prefix) ? undefined : openIt)}
      />
    );
  }

  return (
    <EmptyState
      icon={FolderOpen}
      title={scope.segments.length === 0 ? 'No keys in this namespace' : 'No keys in this branch'}
      message={canWrite ? 'Add one below.' : undefined}
      action={{ label: 'Refresh', onPress: () => void loaded.refresh() }}
    />
  );
}

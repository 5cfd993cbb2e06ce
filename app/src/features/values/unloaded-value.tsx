import { PREVIEW_LIMIT_BYTES } from '@cloud-kv/core';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { OpenKey } from '../../state/open-key';
import { EmptyState, ErrorState, formatBytes, LoadingState } from '../../ui';

const PREVIEW_LIMIT = formatBytes(PREVIEW_LIMIT_BYTES);

/** What stands in place of a value that is loading, large, gone or out of reach. */
export function UnloadedValue({ openKey }: { openKey: OpenKey }) {
  const { shown, received, failure, reload, loadWhole, cancel } = openKey;
  if (failure)
    return <ErrorState title="The value could not be loaded" message={failure} onRetry={reload} />;
  if (shown?.kind === 'missing' && received === null) {
    return (
      <EmptyState
        icon={KeyRound}
        title="No key has this name"
        message="It may have been deleted, or have expired."
        action={{ label: 'Look again', onPress: reload }}
      />
    );
  }
  if (shown?.kind !== 'large') return <LoadingState label="Loading the value" />;

  const size = shown.size === null ? `over ${PREVIEW_LIMIT}` : formatBytes(shown.size);
  if (received !== null) {
    return (
      <LoadingState
        label="Loading the value"
        message={`${formatBytes(received)} of ${size}`}
        action={{ label: 'Cancel', onPress: cancel }}
      />
    );
  }
  return (
    <EmptyState
      icon={Download}
      title={`This value is ${size}`}
      message={`Values above ${PREVIEW_LIMIT} load on request.`}
      action={{ label: 'Load value', onPress: loadWhole }}
    />
  );
}

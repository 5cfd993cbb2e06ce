import { keyNameProblem } from '@cloud-kv/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { openKey } from '../../navigation';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  shortened,
  Stack,
  visibleText,
  type Action,
} from '../../ui';
import { AskToList, refreshLabel } from '../usage';
import type { ScopeKeys } from './use-loading';

type Props = {
  loaded: ScopeKeys;
  canWrite?: boolean;
  /** A prefix that the user may have meant. */
  otherPrefix?: Action;
};

/** A scope is called empty only once its listing has ended. */
export function NoKeys({ loaded, canWrite, otherPrefix }: Props) {
  const { namespace, scope } = loaded;
  if (loaded.unpaid.length > 0 && !loaded.busy) {
    return <AskToList namespace={namespace} onAgree={loaded.loadNext} />;
  }

  if (loaded.isEmptied) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="The loaded keys are gone"
        message="They were deleted or have expired. There may be more."
        action={{ label: 'Load next 1,000', onPress: loaded.loadNext }}
      />
    );
  }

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
      onPress: () => openKey(namespace.id, scope.prefix),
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
      action={{ label: refreshLabel(namespace), onPress: () => void loaded.refresh() }}
    />
  );
}

type StraySpaceProps = { text: string; onChange: (trimmed: string) => void };

/** A pasted name often brings a space or a line end along. It may be meant, so it is only shown. */
export function StraySpace({ text, onChange }: StraySpaceProps) {
  const trimmed = text.trim();
  if (trimmed === text || trimmed === '') return null;
  return (
    <Stack padded style={{ paddingBottom: 0 }}>
      <Notice
        tone="warning"
        action={{ label: 'Remove the space', onPress: () => onChange(trimmed) }}
      >
        {`The space counts: this looks for ${shortened(visibleText(text), 80)}`}
      </Notice>
    </Stack>
  );
}

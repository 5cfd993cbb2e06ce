import type { OpenKey } from '../../state/open-key';
import { useIsStaged } from '../../state/staged';
import { Notice, Text } from '../../ui';
import { DOUBTS } from '../freshness';

/** Why what is shown may not be what the key holds. */
export function DoubtNotice({ openKey: { doubt } }: { openKey: OpenKey }) {
  if (!doubt) return null;
  const { title, message } = DOUBTS[doubt];
  return (
    <Notice tone="warning" title={title}>
      {message}
    </Notice>
  );
}

export function UnchangeableNotice() {
  return (
    <Notice title="This key cannot be changed here">
      This older namespace serves a key with such a name only as text, which may not be byte for
      byte. A change could then be neither checked nor undone.
    </Notice>
  );
}

export function StagedNote({ namespaceId, name }: { namespaceId: string; name: string }) {
  if (!useIsStaged(namespaceId, name)) return null;
  return (
    <Text variant="caption" color="warning">
      A change to this key is staged. It is not sent yet, and not shown here.
    </Text>
  );
}

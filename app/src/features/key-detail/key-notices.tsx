import type { OpenKey } from '../../state/open-key';
import { Fact, Notice } from '../../ui';
import { DOUBTS, useAge } from '../freshness';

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

/** When Cloudflare answered with what is shown, or confirmed its write. */
export function CheckedFact({ at }: { at: number }) {
  return <Fact label="Checked">{useAge(at)}</Fact>;
}

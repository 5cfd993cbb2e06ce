import type { Doubt } from '@cloud-kv/core';
import type { OpenKey } from '../../state/open-key';
import { Fact, Notice } from '../../ui';
import { NOT_SHOWN_YET, useAge } from '../keys';

const CHECKS_AGAIN = 'The app is checking again by itself.';

const DOUBTS: Record<Doubt, { title: string; message: string }> = {
  lagging: {
    title: NOT_SHOWN_YET,
    message: `It has accepted this change, but its reads can be a minute behind. ${CHECKS_AGAIN}`,
  },
  unsure: {
    title: 'Not what this app just left here',
    message: `This app has just written or deleted this key. Either Cloudflare's reads are behind, or someone has changed it since. ${CHECKS_AGAIN}`,
  },
  unconfirmed: {
    title: 'A change may still arrive',
    message: `A change to this key was sent, and its reply was lost. This is the key without it. ${CHECKS_AGAIN}`,
  },
  'like-replaced': {
    title: 'As it was before your change',
    message: "Either Cloudflare's reads are behind, or someone has rolled your change back.",
  },
};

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

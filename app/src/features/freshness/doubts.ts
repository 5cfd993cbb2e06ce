import type { Doubt } from '@cloud-kv/core';

const CHECKS_AGAIN = 'The app is checking again by itself.';

/** The words for each reason why what is shown may not be what the key holds. */
export const DOUBTS: Record<Doubt, { title: string; message: string }> = {
  lagging: {
    title: 'Cloudflare does not show this yet',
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

import type { VaultProblem } from '@cloud-kv/core';
import { saveRemembered } from '../../state/remembered';
import { vault } from '../../state/vault';

type Words = { title: string; message: string; remedy: string; destructive?: boolean };

export const PROBLEMS: Record<VaultProblem, Words> = {
  newer: {
    title: 'Remembered data needs a newer app',
    message:
      'A later version stored it, so this one leaves it untouched and remembers nothing. Update the app to use it, or erase it and start afresh.',
    remedy: 'Erase it',
    destructive: true,
  },
  unreadable: {
    title: 'Remembered data could not be read',
    message:
      'It is damaged, or its key is not on this device. Restart the app to try again, or erase it and start afresh. Nothing at Cloudflare is affected.',
    remedy: 'Erase it',
    destructive: true,
  },
  damaged: {
    title: 'Some remembered data is damaged',
    message:
      'The rest works. Restart the app to try again, or erase the damaged part. Nothing at Cloudflare is affected.',
    remedy: 'Erase that part',
    destructive: true,
  },
  'not-saved': {
    title: 'Not saved on this device',
    message:
      'Its storage may be full. Your changes still reach Cloudflare, but the latest pins, labels or history may be gone once the app closes. Free some space, then try again.',
    remedy: 'Try again',
  },
  'not-erased': {
    title: 'Remembered data could not be erased',
    message: 'The device refused to delete it, so it is still there, encrypted.',
    remedy: 'Try again',
  },
};

export const remedyProblem = () => vault.mend().then(saveRemembered);

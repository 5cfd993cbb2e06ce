import type { Access } from '@cloud-kv/core';
import type { Tone } from '../../ui';

export const ACCESS_BADGES: Record<Access, { label: string; tone: Tone }> = {
  write: { label: 'Read/Write', tone: 'success' },
  read: { label: 'Read-only', tone: 'neutral' },
  none: { label: 'No KV access', tone: 'warning' },
  'signed-out': { label: 'Signed out', tone: 'danger' },
};

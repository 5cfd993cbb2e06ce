import type { Operation, Outcome } from '@cloud-kv/core';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Download from 'lucide-react-native/icons/download';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { Glyph, Tone } from '../../ui';

/** A change is never told by its colour alone. */
export type Mark = { label: string; icon: Glyph; tone: Tone };

export const OPERATIONS: Record<Operation, Mark> = {
  put: { label: 'Write new', icon: Plus, tone: 'success' },
  overwrite: { label: 'Overwrite', icon: Pencil, tone: 'warning' },
  delete: { label: 'Delete', icon: Minus, tone: 'danger' },
  export: { label: 'Export', icon: Download, tone: 'accent' },
  ns_create: { label: 'Create namespace', icon: Plus, tone: 'success' },
  ns_rename: { label: 'Rename', icon: Pencil, tone: 'warning' },
  ns_delete: { label: 'Delete namespace', icon: Minus, tone: 'danger' },
};

export const OUTCOMES: Record<Outcome, Mark> = {
  done: { label: 'Succeeded', icon: Check, tone: 'success' },
  failed: { label: 'Failed', icon: X, tone: 'danger' },
  skipped: { label: 'Skipped', icon: SkipForward, tone: 'neutral' },
  unconfirmed: { label: 'Unconfirmed', icon: CircleQuestionMark, tone: 'warning' },
  'not-attempted': { label: 'Not processed', icon: CircleDashed, tone: 'neutral' },
};

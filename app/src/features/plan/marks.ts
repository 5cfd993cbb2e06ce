import type { Group, Outcome, PlanKind } from '@cloud-kv/core';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Download from 'lucide-react-native/icons/download';
import Equal from 'lucide-react-native/icons/equal';
import Hand from 'lucide-react-native/icons/hand';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { Glyph, Tone } from '../../ui';

/** A change is never told by its colour alone. */
export type Mark = { label: string; icon: Glyph; tone: Tone };

export const adds = (label: string): Mark => ({ label, icon: Plus, tone: 'success' });
export const replaces = (label: string): Mark => ({ label, icon: Pencil, tone: 'warning' });
export const removes = (label: string): Mark => ({ label, icon: Minus, tone: 'danger' });

export const OUTCOMES: Record<Outcome, Mark> = {
  done: { label: 'Succeeded', icon: Check, tone: 'success' },
  failed: { label: 'Failed', icon: X, tone: 'danger' },
  skipped: { label: 'Skipped', icon: SkipForward, tone: 'neutral' },
  'held-back': { label: 'Held back', icon: Hand, tone: 'warning' },
  unconfirmed: { label: 'Unconfirmed', icon: CircleQuestionMark, tone: 'warning' },
  'not-attempted': { label: 'Not processed', icon: CircleDashed, tone: 'neutral' },
};

export const GROUP_MARKS: Record<Group, Mark> = {
  'breaks-json': { label: 'Breaks JSON', icon: TriangleAlert, tone: 'danger' },
  changed: replaces('Changed'),
  overwrite: replaces('Overwrite'),
  new: adds('New'),
  delete: removes('Delete'),
  export: { label: 'Export', icon: Download, tone: 'accent' },
  same: { label: 'Same', icon: Equal, tone: 'neutral' },
  'held-back': OUTCOMES['held-back'],
  skipped: OUTCOMES.skipped,
  unread: { label: 'Not read', icon: CircleDashed, tone: 'neutral' },
};

/** What a whole change mostly does. */
export function markOf({
  kind,
  createsKey,
}: {
  kind: PlanKind;
  createsKey: boolean;
}): Omit<Mark, 'label'> {
  if (kind === 'undo') return { icon: Undo2, tone: 'accent' };
  if (kind === 'export') return GROUP_MARKS.export;
  if (kind.startsWith('delete')) return GROUP_MARKS.delete;
  const isAdding = createsKey || /^(create|copy|import)/.test(kind);
  return isAdding ? GROUP_MARKS.new : GROUP_MARKS.changed;
}

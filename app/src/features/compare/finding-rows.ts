import { wasRead, type Comparison, type Finding, type Verdict } from '@cloud-kv/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Equal from 'lucide-react-native/icons/equal';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { Glyph, Tone } from '../../ui';

/** The colours are those of the change that a sync would make. */
export const VERDICTS: Record<Verdict, { title: string; icon: Glyph; tone: Tone }> = {
  different: { title: 'Different', icon: EqualNot, tone: 'warning' },
  onlyInSource: { title: 'Only in source', icon: Plus, tone: 'success' },
  onlyInTarget: { title: 'Only in target', icon: Minus, tone: 'danger' },
  unknown: { title: 'Could not be compared', icon: CircleQuestionMark, tone: 'neutral' },
  written: { title: 'Changed since by this app', icon: Pencil, tone: 'neutral' },
  same: { title: 'Same', icon: Equal, tone: 'neutral' },
};

/** How many keys of each group are on screen. None means that it is folded. */
export type Shown = Record<Verdict, number>;

export type FindingRow = { verdict: Verdict } & (
  | { kind: 'group'; count: number }
  | { kind: 'key'; finding: Finding; note?: string }
  | { kind: 'more'; hidden: number }
);

function noteOn({ reason, aspects, source }: Finding): string | undefined {
  if (reason !== undefined || !aspects) return reason;
  const note = `Differs in ${aspects.join(' and ')}`;
  return source && wasRead(source) ? note : `${note}; value not compared`;
}

export function findingRows(comparison: Comparison, counts: Shown, shown: Shown): FindingRow[] {
  return (Object.keys(VERDICTS) as Verdict[]).flatMap((verdict) => {
    const count = counts[verdict];
    if (count === 0) return [];
    const rows: FindingRow[] = [{ kind: 'group', verdict, count }];
    for (const finding of comparison.findings(verdict, shown[verdict])) {
      rows.push({ kind: 'key', verdict, finding, note: noteOn(finding) });
    }
    const hidden = count - shown[verdict];
    if (shown[verdict] > 0 && hidden > 0) rows.push({ kind: 'more', verdict, hidden });
    return rows;
  });
}

import type { Findings, Verdict } from '@cloud-kv/core';
import type { Tone } from '../../ui';

/** The glyphs and colours are those of the change that a sync would make. */
export const VERDICTS: Record<Verdict, { title: string; glyph: string; tone: Tone }> = {
  different: { title: 'Different', glyph: '~', tone: 'warning' },
  onlyInSource: { title: 'Only in source', glyph: '+', tone: 'success' },
  onlyInTarget: { title: 'Only in target', glyph: '−', tone: 'danger' },
  unknown: { title: 'Could not be compared', glyph: '?', tone: 'neutral' },
  same: { title: 'Same', glyph: '=', tone: 'neutral' },
};

/** How many keys of each group are on screen. None means that it is folded. */
export type Shown = Record<Verdict, number>;

export type FindingRow = { verdict: Verdict } & (
  | { kind: 'group'; count: number }
  | { kind: 'key'; name: string; note?: string }
  | { kind: 'more'; hidden: number }
);

function noteOn(finding: Findings[Verdict][number]): string | undefined {
  if ('reason' in finding) return finding.reason;
  return 'aspects' in finding ? `Differs in ${finding.aspects.join(' and ')}` : undefined;
}

export function findingRows(findings: Findings, counts: Shown, shown: Shown): FindingRow[] {
  return (Object.keys(VERDICTS) as Verdict[]).flatMap((verdict) => {
    const count = counts[verdict];
    if (count === 0) return [];
    const rows: FindingRow[] = [{ kind: 'group', verdict, count }];
    for (const finding of findings[verdict].slice(0, shown[verdict])) {
      rows.push({ kind: 'key', verdict, name: finding.name, note: noteOn(finding) });
    }
    const hidden = count - shown[verdict];
    if (shown[verdict] > 0 && hidden > 0) rows.push({ kind: 'more', verdict, hidden });
    return rows;
  });
}

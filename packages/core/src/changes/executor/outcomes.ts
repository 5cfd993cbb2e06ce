const OUTCOMES = [
  'not-attempted',
  'done',
  'failed',
  'skipped',
  'held-back',
  'unconfirmed',
] as const;

/**
 * `held-back` was not as expected, and was left alone.
 * `unconfirmed` was sent and its reply lost: the key may or may not have changed.
 */
export type Outcome = (typeof OUTCOMES)[number];
export type OutcomeCounts = Record<Outcome, number>;
export type Outcomes = ReturnType<typeof createOutcomes>;

/** Holds each row's one outcome, in a few bytes a row. */
export function createOutcomes(size: number, onChange: () => void) {
  const codes = new Uint8Array(size);
  const reasonIds = new Uint32Array(size);
  const reasons: (string | null)[] = [null];
  const idsByReason = new Map<string | null, number>([[null, 0]]);
  const counts = Object.fromEntries(OUTCOMES.map((name) => [name, 0])) as OutcomeCounts;
  counts['not-attempted'] = size;

  const outcome = (row: number): Outcome => OUTCOMES[codes[row]!]!;

  return {
    counts,
    outcome,
    reason: (row: number) => reasons[reasonIds[row]!] ?? null,

    set(row: number, next: Outcome, reason: string | null = null): void {
      const reasonId = idsByReason.get(reason) ?? reasons.push(reason) - 1;
      idsByReason.set(reason, reasonId);
      counts[outcome(row)]--;
      counts[next]++;
      codes[row] = OUTCOMES.indexOf(next);
      reasonIds[row] = reasonId;
      onChange();
    },

    rowsWith(...wanted: Outcome[]): number[] {
      const isWanted = OUTCOMES.map((candidate) => wanted.includes(candidate));
      const rows: number[] = [];
      codes.forEach((code, row) => isWanted[code] && rows.push(row));
      return rows;
    },
  };
}

const OUTCOMES = ['not-attempted', 'done', 'failed', 'skipped', 'unconfirmed'] as const;

/** `unconfirmed` was sent and its reply lost: the key may or may not have changed. */
export type Outcome = (typeof OUTCOMES)[number];
export type OutcomeCounts = Record<Outcome, number>;
export type Ledger = ReturnType<typeof createLedger>;

/** Holds each row's one outcome, in a few bytes a row. */
export function createLedger(size: number, onChange: (counts: OutcomeCounts) => void) {
  const outcomes = new Uint8Array(size);
  const reasonIds = new Uint32Array(size);
  const reasons: (string | null)[] = [null];
  const idsByReason = new Map<string | null, number>([[null, 0]]);
  const counts = { 'not-attempted': size, done: 0, failed: 0, skipped: 0, unconfirmed: 0 };

  const outcome = (row: number): Outcome => OUTCOMES[outcomes[row] ?? 0] ?? 'not-attempted';

  function settle(rows: Iterable<number>, next: Outcome, reason: string | null = null): void {
    const code = OUTCOMES.indexOf(next);
    const reasonId = idsByReason.get(reason) ?? reasons.push(reason) - 1;
    idsByReason.set(reason, reasonId);
    const claimsUntouched = next === 'failed' || next === 'skipped';
    for (const row of rows) {
      const previous = outcome(row);
      // A later refusal cannot take back a write that did or may have happened.
      if (claimsUntouched && previous === 'done') continue;
      reasonIds[row] = reasonId;
      if (claimsUntouched && previous === 'unconfirmed') continue;
      outcomes[row] = code;
      counts[previous]--;
      counts[next]++;
    }
    onChange(counts);
  }

  function rowsWith(...wanted: Outcome[]): number[] {
    const isWanted = OUTCOMES.map((candidate) => wanted.includes(candidate));
    const rows: number[] = [];
    outcomes.forEach((code, row) => isWanted[code] && rows.push(row));
    return rows;
  }

  return {
    counts,
    settle,
    outcome,
    rowsWith,
    reason: (row: number) => reasons[reasonIds[row] ?? 0] ?? null,
    /** Whether Resume would take the row up. */
    isOpen: (row: number) => outcome(row) === 'not-attempted' || outcome(row) === 'unconfirmed',
    openRows: () => rowsWith('not-attempted', 'unconfirmed'),
  };
}

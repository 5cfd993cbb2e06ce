import type { InvalidRow } from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { formatCount, formatQuantity, List, Notice, Row, Sheet, visibleText } from '../../ui';

const CAUSES_SHOWN = 4;
const ROW_NUMBERS_SHOWN = 3;
const ROWS_PER_PAGE = 500;
/** A name may be invalid for being megabytes long. */
const NAME_SHOWN = 120;

/** One line for each cause, the commonest first. */
function summarise(rows: readonly InvalidRow[]): string {
  const groups = new Map<string, number[]>();
  for (const { row, problem } of rows) {
    if (!groups.get(problem)?.push(row)) groups.set(problem, [row]);
  }
  const lines = [...groups]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, CAUSES_SHOWN)
    .map(([problem, numbers]) => {
      const shown = numbers.slice(0, ROW_NUMBERS_SHOWN).join(', ');
      const rest = numbers.length - ROW_NUMBERS_SHOWN;
      const more = rest > 0 ? ` and ${formatCount(rest)} more` : '';
      return `${numbers.length === 1 ? 'Row' : 'Rows'} ${shown}${more}: ${problem}`;
    });
  const others = groups.size - lines.length;
  if (others > 0) lines.push(`And ${formatQuantity(others, 'other cause')}`);
  return lines.join('\n');
}

export function InvalidRows({ rows }: { rows: readonly InvalidRow[] }) {
  const summary = useMemo(() => summarise(rows), [rows]);
  const [open, setOpen] = useState(false);
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const shown = useMemo(() => rows.slice(0, limit), [rows, limit]);
  const title = formatQuantity(rows.length, 'invalid row');

  return (
    <>
      <Notice
        tone="warning"
        title={`${title} will be skipped`}
        action={{ label: 'List invalid rows', onPress: () => setOpen(true) }}
      >
        {summary}
      </Notice>
      <Sheet title={title} body="fill" visible={open} onClose={() => setOpen(false)}>
        <List
          data={shown}
          keyExtractor={({ row }) => String(row)}
          onEndReached={() => limit < rows.length && setLimit(limit * 2)}
          renderItem={({ item: { row, name, problem } }) => (
            <Row
              title={`Row ${row}${name ? `: ${visibleText(name.slice(0, NAME_SHOWN))}` : ''}`}
              subtitle={problem}
            />
          )}
        />
      </Sheet>
    </>
  );
}

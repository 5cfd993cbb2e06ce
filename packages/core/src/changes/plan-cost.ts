import { forecast } from '../store/forecast';
import { readersFor, requestsToRead } from '../store/reader';
import type { Operation, Plan } from './plan';
import { MAX_CHUNK_KEYS } from './runner/chunker';
import { MAX_FRESH_KEYS } from './runner/on-fresh-reads';

/** `streamed` values pass once through a reader; `fresh` ones are read just before their write. */
export type ValueSource = 'streamed' | 'fresh';

export function planCost(
  totals: Plan['totals'],
  values: ValueSource | undefined,
): Pick<Plan, 'readers' | 'forecast'> {
  const count = (op: Operation) => totals.get(op) ?? 0;
  const writes = count('put') + count('overwrite');
  const deletes = count('delete');
  const chunks = (size: number) => Math.ceil(writes / size) + Math.ceil(deletes / size);

  if (values === 'fresh') {
    // One read for the value and one for the metadata.
    const reads = 2 * Math.max(writes, deletes);
    const cost = forecast(reads + chunks(MAX_FRESH_KEYS), { reads, writes, deletes });
    return { readers: ['exact'], forecast: () => cost };
  }
  const reads = values ? writes + count('export') : 0;
  return {
    readers: readersFor(reads),
    forecast: (reader) =>
      forecast(requestsToRead(reads, reader) + chunks(MAX_CHUNK_KEYS), { reads, writes, deletes }),
  };
}

import type { Api } from '../../cloudflare/api';
import { definePlan, within } from '../define-plan';
import type { Plan } from '../plan';
import { copyRow, copyRows } from './copy-rows';
import { EXISTS, withExistingChoice } from './find-existing';
import { listCopies, type Destination } from './list-copies';
import type { Selection } from './selection';

/** Copies keys to another namespace, or duplicates them under another prefix. */
export async function planCopy(
  api: Api,
  input: Selection & Destination & { skipExisting?: boolean },
): Promise<Plan> {
  const { namespace: source, target } = input;
  const { size, existingCount, clashOf, copyOf } = await listCopies(api, input);
  const now = api.serverNow();

  return withExistingChoice(existingCount, input.skipExisting ?? false, (skipExisting) =>
    definePlan(api, {
      kind: 'copy',
      ...within(target),
      source,
      bulk: true,
      values: 'streamed',
      size,
      row(index) {
        const row = copyRow(copyOf(index), now);
        row.skip = clashOf(index) ?? (row.before && skipExisting ? EXISTS : row.skip);
        return row;
      },
      carryOut: (work) => copyRows(work, { source, target }, work.ledger.openRows(), copyOf),
    }),
  );
}

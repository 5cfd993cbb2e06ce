import { refuse } from '../../model/kv-error';
import type { Kv } from '../../store/store';
import { compileTransform } from '../../values/transforms/text-transform';
import type { KeyPlan, Rewrite } from '../plan';
import { definePlan } from './define-plan';
import { listSelection, placeOf, type Selection } from './find-keys';

/** What is wrong with a transform as the user typed it, or `null`. */
export function editProblem(edit: Rewrite['edit']): string | null {
  const compiled = compileTransform(edit);
  return 'problem' in compiled ? compiled.problem : null;
}

/**
 * Makes one edit in the value or the metadata of many keys. The listing shows whose metadata it
 * changes. Whose value it changes is for the preview to find, which asks before it reads much.
 */
export async function planRewrite(
  kv: Kv,
  { part, edit, ...selection }: Selection & Omit<Rewrite, 'name'>,
): Promise<KeyPlan> {
  refuse(editProblem(edit));
  const { namespace } = selection;
  const entries = await listSelection(kv, selection);
  const value = { from: 'itself', transform: { name: 'rewrite', part, edit } } as const;
  return definePlan(kv, {
    kind: edit.kind === 'replace' ? 'replace' : 'set-field',
    namespace,
    bulk: true,
    size: entries.length,
    operation: (row) => ({ action: 'put', ...placeOf(namespace, entries[row]!), value }),
  });
}

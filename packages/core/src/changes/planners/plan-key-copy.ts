import type { Api } from '../../cloudflare/api';
import { KvError, refuse } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { readKey } from '../../store/read-key';
import type { KeyChange, Plan } from '../plan';
import { NAME_TAKEN, planKeyChanges } from './key-changes';

type KeyAddress = { namespace: Namespace; name: string };

/** Duplicates one key or copies it to another namespace. With `move`, renames it. */
export async function planKeyCopy(
  api: Api,
  { from, to, move = false }: { from: KeyAddress; to: KeyAddress; move?: boolean },
): Promise<Plan> {
  const isItself = from.namespace.id === to.namespace.id && from.name === to.name;
  refuse(isItself ? 'Choose another name or namespace: this is the key itself' : null);
  const [{ record }, { record: before }] = await Promise.all([
    readKey(api, from.namespace, from.name),
    readKey(api, to.namespace, to.name),
  ]);
  if (!record) throw new KvError('key-missing');

  const copy: KeyChange = { ...to, before, after: { ...record, name: to.name } };
  const removal: KeyChange[] = move ? [{ ...from, before: record, after: null }] : [];
  return planKeyChanges(api, move ? 'rename-key' : 'copy-key', [copy, ...removal], {
    source: from.namespace,
    from: from.name,
    warnings: before ? [{ level: 'danger', message: NAME_TAKEN }] : [],
  });
}

import type { Api } from '../../cloudflare/api';
import { KvError } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { readKey } from '../../store/read-key';
import type { Plan } from '../plan';
import { planKeyChanges } from './key-changes';

export async function planDelete(
  api: Api,
  { namespace, name }: { namespace: Namespace; name: string },
): Promise<Plan> {
  const { record: before } = await readKey(api, namespace, name);
  if (!before) throw new KvError('key-missing');
  return planKeyChanges(api, 'delete-key', [{ namespace, name, before, after: null }]);
}

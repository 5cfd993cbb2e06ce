import type { Api } from '../../cloudflare/api';
import { formatQuantity } from '../../model/format-count';
import { KvError, refuse } from '../../model/kv-error';
import {
  namespaceTitleProblem,
  type Account,
  type Jurisdiction,
  type Namespace,
} from '../../model/namespace';
import { listKeyPages } from '../../store/list-keys';
import { definePlan, within } from '../define-plan';
import type { OnProgress, Plan, PlanRow } from '../plan';
import { findByTitle } from '../runner/namespace-sender';

const oneRow = (row: Pick<PlanRow, 'op' | 'name' | 'from'>) => ({
  size: 1,
  row: () => ({ ...row, before: null, after: null }),
});

async function checkTitle(api: Api, account: Account, title: string): Promise<void> {
  refuse(namespaceTitleProblem(title));
  if (await findByTitle(api, account, title)) throw new KvError('duplicate-title');
}

export async function planCreateNamespace(
  api: Api,
  input: { account: Account; title: string; jurisdiction?: Jurisdiction },
): Promise<Plan> {
  const { title, jurisdiction } = input;
  const account = { id: input.account.id, name: input.account.name };
  await checkTitle(api, account, title);
  const message = `Its data will stay in the ${jurisdiction?.toUpperCase()} jurisdiction. That cannot be changed later.`;
  return definePlan(api, {
    kind: 'create-namespace',
    account,
    namespace: null,
    ...oneRow({ op: 'ns_create', name: title }),
    warnings: jurisdiction ? [{ level: 'note', message }] : [],
    carryOut: (work) => work.namespaces.create(account, { title, jurisdiction }),
  });
}

export async function planRenameNamespace(
  api: Api,
  { namespace, title }: { namespace: Namespace; title: string },
): Promise<Plan> {
  await checkTitle(api, namespace.account, title);
  return definePlan(api, {
    kind: 'rename-namespace',
    ...within(namespace),
    ...oneRow({ op: 'ns_rename', name: title, from: namespace.title }),
    carryOut: (work) => work.namespaces.rename(namespace, title),
  });
}

/** Counts every key first: no call gives a total. */
export async function planDeleteNamespace(
  api: Api,
  { namespace, onProgress }: { namespace: Namespace; onProgress?: OnProgress },
): Promise<Plan> {
  let count = 0;
  for await (const page of listKeyPages(api, namespace, { kind: 'prefix', prefix: '' })) {
    count += page.length;
    onProgress?.({ step: 'listing', count });
  }
  const message = `This namespace holds ${formatQuantity(count, 'key')}`;
  return definePlan(api, {
    kind: 'delete-namespace',
    ...within(namespace),
    ...oneRow({ op: 'ns_delete', name: namespace.title }),
    warnings: [{ level: count > 0 ? 'danger' : 'note', message }],
    typedConfirmation: namespace.title,
    carryOut: (work) => work.namespaces.delete(namespace),
  });
}

import { findByTitle, readNamespace } from '../../cloudflare/directory';
import { WHOLE_NAMESPACE } from '../../model/key-scope';
import { KvError, refuse } from '../../model/kv-error';
import { PAGE_SIZE } from '../../model/limits';
import {
  namespaceTitleProblem,
  type Account,
  type Jurisdiction,
  type Namespace,
} from '../../model/namespace';
import { formatQuantity } from '../../model/text';
import { listKeyPages } from '../../store/list-keys';
import type { Kv } from '../../store/store';
import type { NamespaceOperation, NamespacePlan, OnProgress, PlanWarning } from '../plan';
import { danger, note } from './define-plan';

const MAY_BE_BOUND = danger(
  'Cloudflare may delete a namespace that a Worker is still bound to. That Worker then fails.',
);

function planOf(change: NamespaceOperation, warnings: PlanWarning[]): NamespacePlan {
  const namespace = change.action === 'create' ? null : change.namespace;
  return {
    kind: `${change.action}-namespace`,
    account: change.action === 'create' ? change.account : change.namespace.account,
    namespace,
    source: null,
    bulk: false,
    size: 1,
    change,
    warnings,
    typedConfirmation: change.action === 'delete' ? change.namespace.title : null,
  };
}

async function checkTitle(kv: Kv, account: Account, title: string): Promise<void> {
  refuse(namespaceTitleProblem(title));
  if (await findByTitle(kv, account, title)) throw new KvError('duplicate-title');
}

export async function planCreateNamespace(
  kv: Kv,
  input: { account: Account; title: string; jurisdiction?: Jurisdiction },
): Promise<NamespacePlan> {
  const { title, jurisdiction } = input;
  const account = { id: input.account.id, name: input.account.name };
  await checkTitle(kv, account, title);
  const stays = `Its data will stay in the ${jurisdiction?.toUpperCase()} jurisdiction. That cannot be changed later.`;
  return planOf(
    { action: 'create', account, title, jurisdiction },
    jurisdiction ? [note(stays)] : [],
  );
}

export async function planRenameNamespace(
  kv: Kv,
  { namespace: known, title }: { namespace: Namespace; title: string },
): Promise<NamespacePlan> {
  const [namespace] = await Promise.all([
    readNamespace(kv, known),
    checkTitle(kv, known.account, title),
  ]);
  return planOf({ action: 'rename', namespace, title }, []);
}

type DeleteInput = {
  namespace: Namespace;
  /** It grew after its last review. The user is asked once more, and further growth is ignored. */
  isBusy?: boolean;
  onProgress?: OnProgress;
};

/** Counts every key first: no call gives a total. */
export async function planDeleteNamespace(kv: Kv, input: DeleteInput): Promise<NamespacePlan> {
  const { isBusy, onProgress } = input;
  const namespace = await readNamespace(kv, input.namespace);
  // An instant namespace is listed only once, so its count may be old, and the user decides by it.
  if (namespace.instant && isBusy) await kv.store.listing(namespace).refresh(WHOLE_NAMESPACE);
  let [count, justDeleted] = [0, 0];
  for await (const page of listKeyPages(kv, namespace, WHOLE_NAMESPACE)) {
    count += page.length;
    justDeleted += page.filter(({ inDoubt, sent }) => inDoubt && !sent).length;
    onProgress?.({ step: 'listing', count });
  }
  const holds = `This namespace holds ${formatQuantity(count, 'key')}`;
  const warnings = [
    count > 0 ? danger(holds) : note(holds),
    ...(justDeleted > 0
      ? [
          note(
            `That counts ${formatQuantity(justDeleted, 'key')} that this app has just changed or deleted, and Cloudflare still lists.`,
          ),
        ]
      : []),
    ...(isBusy ? [danger('Something is writing to it. Keys that it adds are deleted too.')] : []),
    MAY_BE_BOUND,
  ];
  const atMostKeys = isBusy || count >= PAGE_SIZE ? null : count;
  return planOf({ action: 'delete', namespace, atMostKeys }, warnings);
}

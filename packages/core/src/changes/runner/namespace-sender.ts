import type { Api } from '../../cloudflare/api';
import { listNamespaces } from '../../cloudflare/directory';
import { createNamespace, deleteNamespace, renameNamespace } from '../../cloudflare/writes';
import { isKind, isPassingFault } from '../../model/kv-error';
import type { Account, Jurisdiction, Namespace } from '../../model/namespace';
import { sleep } from '../../time/wait';
import type { Ledger } from './ledger';

export type NamespaceSender = ReturnType<typeof createNamespaceSender>;

const LOOK_AFTER_MS = 1000;
const MAX_CREATE_TRIES = 3;

export async function findByTitle(api: Api, account: Account, title: string) {
  const namespaces = await listNamespaces((request) => api.send(account.id, request), account);
  return namespaces.find((namespace) => namespace.title === title);
}

/** Carries out the one row of a namespace plan. */
export function createNamespaceSender(api: Api, ledger: Ledger) {
  const write = { onUnconfirmed: () => ledger.settle([0], 'unconfirmed') };
  const mayHaveHappened = () => ledger.outcome(0) === 'unconfirmed';

  function confirm(...change: Parameters<Api['noteNamespace']>): void {
    ledger.settle([0], 'done');
    api.noteNamespace(...change);
  }

  return {
    async create(account: Account, settings: { title: string; jurisdiction?: Jurisdiction }) {
      for (let tries = 1; ; tries++) {
        try {
          const made = mayHaveHappened() && (await findByTitle(api, account, settings.title));
          return confirm('created', made || (await createNamespace(api, account, settings, write)));
        } catch (error) {
          // A duplicate after a lost reply is our own namespace, which the listing had yet to show.
          const unclear = isPassingFault(error) || isKind(error, 'duplicate-title');
          if (!unclear || !mayHaveHappened() || tries === MAX_CREATE_TRIES) throw error;
          await sleep(api.clock, LOOK_AFTER_MS * tries, api.signal);
        }
      }
    },

    async rename(namespace: Namespace, title: string) {
      await renameNamespace(api, namespace, title, write);
      confirm('renamed', { ...namespace, title });
    },

    async delete(namespace: Namespace) {
      await deleteNamespace(api, namespace, write).catch((error: unknown) => {
        if (!isKind(error, 'namespace-missing') || !mayHaveHappened()) throw error;
      });
      confirm('deleted', namespace);
    },
  };
}

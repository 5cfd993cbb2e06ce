import type { WriteOptions } from '../../cloudflare/api';
import { findByTitle, readNamespace } from '../../cloudflare/directory';
import { createNamespace, deleteNamespace, renameNamespace } from '../../cloudflare/writes';
import { WHOLE_NAMESPACE } from '../../model/key-scope';
import { isKind, isPassingFault, KvError, recoverWith } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { listScope } from '../../store/list-scope';
import { PENDING_MS } from '../../store/pending-writes';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/clock';
import type { NamespaceOperation } from '../plan';
import { FRESH_MS } from './decide';
import type { Outcomes } from './outcomes';
import type { Executor } from './run';

const LOOK_AFTER_MS = 1000;
const MAX_TRIES = 3;

export const HAS_GROWN = 'It has gained keys since the review';

async function holdsMoreThan(kv: Kv, namespace: Namespace, most: number): Promise<boolean> {
  let count = 0;
  for await (const page of listScope(kv.store.freshPage(kv, namespace), WHOLE_NAMESPACE)) {
    if ((count += page.length) > most) return true;
  }
  return false;
}

/** Carries out the one row of a namespace's plan, in the executor's way: look first, then write. */
export function createNamespaceExecutor(change: NamespaceOperation, outcomes: Outcomes): Executor {
  /** Until when a write whose reply was lost may yet show. */
  let doubtUntil: number | null = null;

  function confirm(kv: Kv, namespace: Namespace): void {
    const news = ({ create: 'created', rename: 'renamed', delete: 'deleted' } as const)[
      change.action
    ];
    doubtUntil = null;
    outcomes.set(0, 'done');
    kv.noteNamespace(news, namespace);
    if (news === 'deleted') kv.store.forget(({ id }) => id === namespace.id);
  }

  /** The namespace as the change left it, if it has happened. */
  async function findResult(kv: Kv): Promise<Namespace | undefined> {
    if (change.action === 'create') return findByTitle(kv, change.account, change.title);
    const found = await readNamespace(kv, change.namespace).catch(
      recoverWith(null, 'namespace-missing'),
    );
    if (change.action === 'delete') return found ? undefined : change.namespace;
    return found?.title === change.title ? found : undefined;
  }

  /** Why the namespace is no longer as it was reviewed, if it is not. */
  async function findChange(kv: Kv): Promise<string | null> {
    if (change.action === 'create') return null;
    const { namespace } = change;
    const most = change.action === 'delete' ? change.atMostKeys : null;
    const [{ title }, hasGrown] = await Promise.all([
      readNamespace(kv, namespace),
      most !== null && holdsMoreThan(kv, namespace, most),
    ]);
    if (title !== namespace.title) return `It has been renamed to “${title}” since the review`;
    return hasGrown ? HAS_GROWN : null;
  }

  async function send(kv: Kv, write: WriteOptions): Promise<Namespace> {
    if (change.action === 'create') {
      const { account, title, jurisdiction } = change;
      return createNamespace(kv, account, { title, jurisdiction }, write);
    }
    if (change.action === 'delete') await deleteNamespace(kv, change.namespace, write);
    else await renameNamespace(kv, change.namespace, change.title, write);
    return change.action === 'delete'
      ? change.namespace
      : { ...change.namespace, title: change.title };
  }

  async function tryOnce(kv: Kv): Promise<void> {
    const made = doubtUntil !== null && (await findResult(kv));
    if (made) return confirm(kv, made);
    const reason = await findChange(kv);
    if (reason) return outcomes.set(0, 'held-back', reason);
    const sendBy = change.action === 'create' ? Infinity : kv.clock.now() + FRESH_MS.record;
    const result = await send(kv, {
      onLeave() {
        if (kv.clock.now() > sendBy) throw new KvError('look-too-old');
      },
      onFailure(lost) {
        if (!lost) return;
        doubtUntil = kv.clock.now() + PENDING_MS;
        outcomes.set(0, 'unconfirmed');
      },
    });
    confirm(kv, result);
  }

  const openRows = () => outcomes.counts['not-attempted'] + outcomes.counts.unconfirmed;

  return {
    openRows,
    doubt: () => (doubtUntil === null ? null : { until: doubtUntil, isMany: false }),
    reopenFailed() {},
    describe: () => ({}),
    changes: () => [],

    async carryOut({ kv }) {
      for (let tries = 1; openRows() > 0; tries++) {
        try {
          await tryOnce(kv);
        } catch (error) {
          // After a lost reply, these errors can mean that our own change has been applied.
          const mayBeOwn =
            doubtUntil !== null && isKind(error, 'duplicate-title', 'namespace-missing');
          const mayPass = mayBeOwn || isPassingFault(error) || isKind(error, 'look-too-old');
          if (!mayPass || tries === MAX_TRIES) throw error;
          await sleep(kv.clock, LOOK_AFTER_MS * tries, kv.signal);
        }
      }
    },

    async readLost(kv: Kv): Promise<void> {
      const askedAt = kv.clock.now();
      const made = await findResult(kv);
      if (made) return confirm(kv, made);
      if (askedAt < (doubtUntil ?? Infinity)) return;
      doubtUntil = null;
      if (outcomes.outcome(0) === 'unconfirmed') outcomes.set(0, 'not-attempted');
    },
  };
}

import type { Clock } from '../clock';
import type { NewId } from '../ids';
import { createNamespace, type Namespace, type NamespaceOptions } from './namespace';

const DAY_MS = 86_400_000;
const FREE_PLAN = { reads: 100_000, writes: 1000, deletes: 1000, lists: 1000 };

export type Operation = keyof typeof FREE_PLAN;

export function createAccount(clock: Clock, newId: NewId, name: string) {
  const namespaces = new Map<string, Namespace>();
  let today = { day: NaN, left: FREE_PLAN };

  const account = {
    id: newId(),
    name,
    plan: 'paid' as 'free' | 'paid',
    namespaces,

    addNamespace(title: string, options: NamespaceOptions = {}) {
      const namespace = createNamespace(clock, newId(), title, options);
      namespaces.set(namespace.id, namespace);
      return namespace;
    },

    findNamespace: (title: string) => [...namespaces.values()].find((it) => it.title === title),

    /** What the free plan has left until 00:00 UTC. A test may lower it. */
    quotaLeft() {
      const day = Math.floor(clock.now() / DAY_MS);
      if (day !== today.day) today = { day, left: { ...FREE_PLAN } };
      return today.left;
    },

    /** Takes as many of `count` operations as the plan allows, and says how many that was. */
    spend(operation: Operation, count: number, { inPart = false } = {}): number {
      if (account.plan === 'paid') return count;
      const left = account.quotaLeft();
      const allowed = count <= left[operation] ? count : inPart ? left[operation] : 0;
      left[operation] -= allowed;
      return allowed;
    },
  };
  return account;
}

export type Account = ReturnType<typeof createAccount>;

import type { Clock } from '../clock';
import type { NewId } from '../ids';
import { createNamespace, type Namespace, type NamespaceOptions } from './namespace';
import { createUsage, DAY_MS, type Operation } from './usage';

const FREE_PLAN = { reads: 100_000, writes: 1000, deletes: 1000, lists: 1000 };

/** Namespaces, by the name that code knows each by. */
export type Bindings = Record<string, { id: string }>;

export function createAccount(clock: Clock, newId: NewId, name: string) {
  const namespaces = new Map<string, Namespace>();
  const workers = new Map<string, Bindings>();
  let today = { day: NaN, left: FREE_PLAN };

  const account = {
    id: newId(),
    name,
    plan: 'paid' as 'free' | 'paid',
    namespaces,
    /** By name, as the projects are. */
    workers,
    pagesProjects: new Map<string, { production?: Bindings; preview?: Bindings }>(),
    usage: createUsage(clock),

    /** `boundTo` names a Worker that binds it under its title, which may block its deletion. */
    addNamespace(
      title: string,
      { boundTo, ...options }: NamespaceOptions & { boundTo?: string } = {},
    ) {
      const namespace = createNamespace(clock, newId(), title, options);
      namespaces.set(namespace.id, namespace);
      if (boundTo) workers.set(boundTo, { ...workers.get(boundTo), [title]: namespace });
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

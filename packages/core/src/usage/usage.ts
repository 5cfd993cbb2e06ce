import pLimit from 'p-limit';
import { proxy, ref } from 'valtio/vanilla';
import { withOptions, type Api } from '../cloudflare/api';
import type { Binding } from '../cloudflare/deployments';
import { isAtWork } from '../jobs/job';
import { isKind, toKvError, type KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import type { Kv } from '../store/store';
import { startBindingsCheck, type BindingsCheck } from './check-bindings';
import {
  fetchAccountFigures,
  fetchNamespaceFigures,
  type AccountFigures,
  type NamespaceFigures,
} from './figures';

const FIGURES_FRESH_MS = 60_000;

/** The last answer stays while a new one is on its way, and after one has failed. */
export type Fetched<Figures> = {
  /** `at` is by Cloudflare's clock. */
  answer: { figures: Figures; at: number } | null;
  error: KvError | null;
  loading: boolean;
};

/** Each is by ID, and holds only what has been asked for. */
export type UsageState = {
  /** By account. */
  checks: Record<string, BindingsCheck>;
  /**
   * By namespace. One that is absent may still be bound: its account's check says how much is
   * known.
   */
  bindings: Record<string, readonly Binding[]>;
  accounts: Record<string, Fetched<AccountFigures>>;
  namespaces: Record<string, Fetched<NamespaceFigures>>;
};

/** With `again` the user has asked, so Cloudflare is asked however fresh its last answer is. */
type Asking = { again?: boolean };

/** One set of figures that has been asked for. */
type Query = {
  accountId: string;
  load(asking: Asking): void;
  retryRefused(): void;
  discard(): void;
};

/**
 * Who uses the session's namespaces, and how much. Nothing is fetched until a screen needs it, and
 * no method throws: what went wrong is in `state`.
 */
export function createUsage(kv: Kv) {
  const state = proxy<UsageState>({ checks: {}, bindings: {}, accounts: {}, namespaces: {} });
  const queries = new Map<string, Query>();
  // Queries go one at a time, so that any that hang take up only one connection.
  const inTurn = pLimit(1);
  let neededAccountId = '';

  function queryFor<Figures>(
    answers: Record<string, Fetched<Figures>>,
    id: string,
    accountId: string,
    fetchFigures: (api: Api) => Promise<Figures>,
  ): Query {
    const known = queries.get(id);
    if (known) return known;
    const lifetime = new AbortController();
    let settledAt = -Infinity;

    function update(change: Partial<Fetched<Figures>>): void {
      if (lifetime.signal.aborted) return;
      answers[id] = ref({ answer: null, error: null, loading: false, ...answers[id], ...change });
    }

    async function load({ again }: Asking): Promise<void> {
      const { loading, error } = answers[id] ?? {};
      // Every preview asks, and most sign-ins will always be refused.
      const stands = error ? !mayPass(error) : kv.clock.now() - settledAt < FIGURES_FRESH_MS;
      if (loading || (stands && !again)) return;
      update({ loading: true });
      try {
        const figures = await inTurn(() =>
          fetchFigures(withOptions(kv, { signal: lifetime.signal })),
        );
        update({ answer: { figures, at: kv.serverNow() }, error: null, loading: false });
      } catch (failure) {
        update({ error: toKvError(failure), loading: false });
      }
      settledAt = kv.clock.now();
    }

    const query: Query = {
      accountId,
      load: (asking) => void load(asking),
      retryRefused: () => void (isRefusal(answers[id]?.error) && load({ again: true })),
      discard() {
        lifetime.abort();
        delete answers[id];
        queries.delete(id);
      },
    };
    queries.set(id, query);
    return query;
  }

  /** One account is checked at a time: the one that is needed now. */
  function checkBindings(accountId: string, { again }: Asking = {}): BindingsCheck {
    if (accountId !== neededAccountId) state.checks[neededAccountId]?.stop();
    neededAccountId = accountId;
    const check = (state.checks[accountId] ??= ref(
      startBindingsCheck(kv, accountId, state.bindings),
    ));
    const { status, progress } = check.state;
    if (isAtWork({ status })) return check;

    const gaps = Object.values(progress.gaps);
    const isUnfinished = status === 'stopped' || gaps.some(mayPass);
    const startsOver = !check.isFresh() || (again && !isUnfinished);
    if (startsOver) check.startOver();
    if (startsOver || isUnfinished) check.resume();
    return check;
  }

  return {
    state,
    checkBindings,

    loadAccount(accountId: string, asking: Asking = {}): void {
      queryFor(state.accounts, accountId, accountId, (api) =>
        fetchAccountFigures(api, accountId),
      ).load(asking);
    },

    loadNamespace(namespace: Namespace, asking: Asking = {}): void {
      queryFor(state.namespaces, namespace.id, namespace.account.id, (api) =>
        fetchNamespaceFigures(api, namespace),
      ).load(asking);
    },

    /** For after a sign-in, which may bring what was missing. */
    retryRefused(): void {
      for (const query of queries.values()) query.retryRefused();
      const gaps = Object.values(state.checks[neededAccountId]?.state.progress.gaps ?? {});
      if (gaps.some(isRefusal)) checkBindings(neededAccountId, { again: true });
    },

    forget(accountIds: ReadonlySet<string>): void {
      for (const query of queries.values()) if (accountIds.has(query.accountId)) query.discard();
      for (const id of accountIds) {
        state.checks[id]?.discard();
        delete state.checks[id];
      }
    },
  };
}

const isRefusal = (error: KvError | null | undefined) => isKind(error, 'refused', 'signed-out');
/** Asking again is worth it at once, where after a refusal it is not. */
const mayPass = (error: KvError | null | undefined) => !!error && !isKind(error, 'refused');

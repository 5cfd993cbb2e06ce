import { hasEveryWord, sharedStem, type AccountOverview, type Namespace } from '@cloud-kv/core';
import type { Marks } from '../../state/namespace-marks';

export type DirectoryRow = { key: string; account: AccountOverview } & (
  | { kind: 'account'; expanded: boolean }
  /** Stands where there is more to say of an account than its namespaces. */
  | { kind: 'status' }
  /** `stem` is how much of its title it shares with a neighbour. */
  | { kind: 'namespace'; namespace: Namespace; stem: number }
  | { kind: 'hidden'; count: number }
);

type View = {
  filter: string;
  marks: (namespace: Namespace) => Pick<Marks, 'environment' | 'hidden' | 'bindings'>;
  /** By account ID. */
  collapsed?: Readonly<Record<string, boolean | undefined>>;
  showsHidden?: boolean;
};

/** What to say under an account. A refused address concerns a whole sign-in, and is said once. */
export function obstacleUnder({ obstacles: { read, manage } }: Pick<AccountOverview, 'obstacles'>) {
  if (read) return read.kind === 'wrong-address' ? null : read;
  return manage?.kind === 'no-namespace-access' ? manage : null;
}

const hasStatus = (account: AccountOverview) =>
  !account.namespaces?.length || account.problem || account.writeAssumed || obstacleUnder(account);

/** All that a namespace is found by, besides its ID. */
function namesOf(namespace: Namespace, { marks }: View): string[] {
  const { environment, bindings } = marks(namespace);
  const users = bindings.flatMap(({ owner, name }) => [owner, name]);
  return [namespace.title, namespace.account.name, environment ?? '', ...users];
}

function isMatch(namespace: Namespace, view: View): boolean {
  const wanted = view.filter.trim().toLowerCase();
  // Any short word of the letters a to f is the start of some ID.
  const startsId = wanted.length >= 8 && namespace.id.startsWith(wanted);
  return startsId || hasEveryWord(wanted, namesOf(namespace, view));
}

/**
 * Accounts and their namespaces as one flat list. The filter's words match in any order. It finds
 * hidden namespaces too, and opens every account in which it matches.
 */
export function directoryRows(accounts: readonly AccountOverview[], view: View): DirectoryRow[] {
  const { filter, marks, collapsed = {}, showsHidden } = view;
  const isFiltered = filter.trim() !== '';

  return accounts.flatMap((account) => {
    const all = account.namespaces ?? [];
    const hidden = new Set(isFiltered ? [] : all.filter((it) => marks(it).hidden));
    const shown = all.filter((it) =>
      isFiltered ? isMatch(it, view) : showsHidden || !hidden.has(it),
    );
    const isFound = shown.length > 0 || hasEveryWord(filter, [account.name]);
    if (account.onlyRemembered || !isFound) return [];

    const expanded = isFiltered || !collapsed[account.id];
    const rows: DirectoryRow[] = [{ kind: 'account', key: account.id, account, expanded }];
    if (!expanded) return rows;
    if (hasStatus(account)) rows.push({ kind: 'status', key: `${account.id} status`, account });
    for (const [at, namespace] of shown.entries()) {
      const neighbours = [shown[at - 1]?.title, shown[at + 1]?.title];
      const stem = Math.max(...neighbours.map((other = '') => sharedStem(namespace.title, other)));
      rows.push({
        kind: 'namespace',
        key: `${account.id} ${namespace.id}`,
        account,
        namespace,
        stem,
      });
    }
    if (hidden.size > 0) {
      rows.push({ kind: 'hidden', key: `${account.id} hidden`, account, count: hidden.size });
    }
    return rows;
  });
}

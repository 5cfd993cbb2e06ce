import type { AccountOverview, Namespace } from '@cloud-kv/core';

export type DirectoryRow = { key: string; account: AccountOverview } & (
  | { kind: 'account'; expanded: boolean }
  /** Stands where there is more to say of an account than its namespaces. */
  | { kind: 'status' }
  | { kind: 'namespace'; namespace: Namespace }
);

/** What to say under an account. A refused address concerns a whole sign-in, and is said once. */
export function obstacleUnder({ obstacles: { read, manage } }: Pick<AccountOverview, 'obstacles'>) {
  if (read) return read.kind === 'wrong-address' ? null : read;
  return manage?.kind === 'no-namespace-access' ? manage : null;
}

const hasStatus = (account: AccountOverview) =>
  !account.namespaces?.length || account.problem || account.writeAssumed || obstacleUnder(account);

/**
 * Accounts and their namespaces as one flat list. The filter matches a part of a title or of an
 * account's name, or the start of a namespace's ID, and opens every account in which it matches.
 */
export function directoryRows(
  accounts: readonly AccountOverview[],
  filter: string,
  collapsed: readonly string[] = [],
): DirectoryRow[] {
  const wanted = filter.trim().toLowerCase();
  const matches = (name: string) => name.toLowerCase().includes(wanted);
  // Any short word of the letters a to f is the start of some ID.
  const matchesId = (id: string) => wanted.length >= 8 && id.startsWith(wanted);

  return accounts.flatMap((account) => {
    const all = account.namespaces ?? [];
    const whole = matches(account.name);
    const shown = whole ? all : all.filter(({ id, title }) => matches(title) || matchesId(id));
    if (!whole && shown.length === 0) return [];

    const expanded = wanted !== '' || !collapsed.includes(account.id);
    const rows: DirectoryRow[] = [{ kind: 'account', key: account.id, account, expanded }];
    if (!expanded) return rows;
    if (hasStatus(account)) rows.push({ kind: 'status', key: `${account.id} status`, account });
    return rows.concat(
      shown.map((namespace) => ({
        kind: 'namespace',
        key: `${account.id} ${namespace.id}`,
        account,
        namespace,
      })),
    );
  });
}

// Each of these fetches what it shows when its screen opens, unless that is still fresh.

import type { Account, BindingsCheck, CheckProgress, Fetched, Namespace } from '@cloud-kv/core';
import { useEffect, useEffectEvent } from 'react';
import { push } from '../../navigation';
import { trackJob } from '../../state/jobs';
import { useConnectionStatus, useCurrentSession, useOnAccessBack } from '../../state/session';
import { useUsage } from '../../state/usage';
import { formatCount, formatQuantity } from '../../ui';

const NOT_YET: Fetched<never> = { answer: null, error: null, loading: true };

export const describeCheck = ({ checked, workers }: CheckProgress) =>
  workers === null
    ? 'listing the Workers'
    : `${formatCount(checked)} of ${formatQuantity(workers, 'Worker')} read`;

/** Asks when the screen opens, and when the network or the account's access is back. */
function useAsking(accountId: string, subjectId: string, ask: () => void): void {
  const { online } = useConnectionStatus();
  const onNeed = useEffectEvent(ask);
  useEffect(() => onNeed(), [subjectId]);
  useEffect(() => (online ? onNeed() : undefined), [online]);
  useOnAccessBack(accountId, ask);
}

export function useAccountFigures({ id }: Account) {
  const { usage } = useCurrentSession();
  useAsking(id, id, () => usage.loadAccount(id));
  const fetched = useUsage().accounts[id] ?? NOT_YET;
  return { ...fetched, reload: () => usage.loadAccount(id, { again: true }) };
}

export function useNamespaceFigures(namespace: Namespace) {
  const { usage } = useCurrentSession();
  useAsking(namespace.account.id, namespace.id, () => usage.loadNamespace(namespace));
  const fetched = useUsage().namespaces[namespace.id] ?? NOT_YET;
  return { ...fetched, reload: () => usage.loadNamespace(namespace, { again: true }) };
}

const tracked = new WeakSet<BindingsCheck>();

/** The check goes on after its screen has closed, with a row in Activity. */
export function useBindingsCheck({ id, name }: Account) {
  const { usage } = useCurrentSession();

  function ask(again: boolean): void {
    const check = usage.checkBindings(id, { again });
    if (tracked.has(check)) return;
    tracked.add(check);
    trackJob(check, () => ({
      title: 'Checking bindings',
      place: name,
      describe: describeCheck,
      show: () => push('AccountOverview', { accountId: id, rankedBy: 'bindings' }),
    }));
  }

  useAsking(id, id, () => ask(false));
  return { check: useUsage().checks[id], checkAgain: () => ask(true) };
}

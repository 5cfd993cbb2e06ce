import { accountCost, totalSize, usageByNamespace, type AccountOverview } from '@cloud-kv/core';
import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import type { Ranking, ScreenProps } from '../../navigation';
import { useAccount } from '../../state/session';
import { EmptyState, IconButton, Screen, Segmented } from '../../ui';
import { useAccountFigures } from '../usage';
import { Headline } from './headline';
import { RankedList } from './ranked-list';
import { UsageCharts } from './usage-charts';
import { formatDollars } from './words';

const TABS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'traffic', label: 'Traffic' },
] as const;

export function AccountOverviewScreen({ route }: ScreenProps<'AccountOverview'>) {
  const account = useAccount(route.params.accountId);
  if (account) return <Overview account={account} startsBy={route.params.rankedBy ?? 'cost'} />;
  return (
    <Screen title="Account overview">
      <EmptyState icon={Database} title="None of your sign-ins reaches this account any more" />
    </Screen>
  );
}

function Overview({ account, startsBy }: { account: AccountOverview; startsBy: Ranking }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('ranking');
  const [rankedBy, setRankedBy] = useState(startsBy);
  const fetched = useAccountFigures(account);
  const figures = fetched.answer?.figures;
  const usage = useMemo(
    () => usageByNamespace(figures, account.namespaces ?? []),
    [figures, account.namespaces],
  );
  const { dollars, beyondPaidPlan } = accountCost(usage);
  const headline = (
    <Headline account={account} fetched={fetched} size={totalSize(usage)} dollars={dollars}>
      {`Beyond what the paid plan includes, the cost is ${formatDollars(beyondPaidPlan)}.`}
    </Headline>
  );

  return (
    <Screen
      title="Account overview"
      subtitle={account.name}
      body={tab === 'ranking' ? 'fill' : 'rows'}
      pinned={
        <Segmented
          role="tab"
          label="Account overview"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      }
      actions={
        <IconButton
          label="Refresh figures"
          icon={RefreshCw}
          disabled={fetched.loading}
          onPress={fetched.reload}
        />
      }
    >
      {tab === 'ranking' ? (
        <RankedList
          {...{ account, headline, usage, rankedBy }}
          hasFigures={!!figures}
          onRank={setRankedBy}
        />
      ) : (
        <>
          {headline}
          {figures && <UsageCharts days={figures.days} />}
        </>
      )}
    </Screen>
  );
}

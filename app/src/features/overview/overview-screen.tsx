import { HISTORY_DAYS, monthlyCost, type MonthlyCost } from '@cloud-kv/core';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ComponentProps } from 'react';
import { push, type ScreenProps } from '../../navigation';
import { useNamespace } from '../../state/session';
import {
  formatBytes,
  formatCount,
  IconButton,
  Row,
  Screen,
  Section,
  Segmented,
  Text,
} from '../../ui';
import { NamespaceGone } from '../keys';
import { namespaceLabel } from '../labels';
import { BindingsSection, useAccountFigures, useNamespaceFigures } from '../usage';
import { Headline } from './headline';
import { Insights } from './insights';
import { UsageCharts } from './usage-charts';
import { formatDollars, formatRate, NAMES } from './words';

const TABS = [
  { value: 'usage', label: 'Usage' },
  { value: 'insights', label: 'Insights' },
] as const;

/** Each tab fetches only when it is shown: Insights lists keys, and lists are scarce. */
export function OverviewScreen({ route }: ScreenProps<'Overview'>) {
  const namespace = useNamespace(route.params.namespaceId);
  const [tab, setTab] = useState(route.params.tab ?? 'usage');
  if (!namespace) return <NamespaceGone />;

  const frame = {
    title: 'Overview',
    subtitle: namespaceLabel(namespace),
    pinned: <Segmented role="tab" label="Overview" options={TABS} value={tab} onChange={setTab} />,
  };
  const Tab = tab === 'usage' ? Usage : Insights;
  return <Tab namespace={namespace} frame={frame} />;
}

function Usage({ namespace, frame }: ComponentProps<typeof Insights>) {
  const { account } = namespace;
  const fetched = useNamespaceFigures(namespace);
  // One more query gives every row of the Sidebar its size.
  useAccountFigures(account);
  const figures = fetched.answer?.figures;
  const size = figures?.totals.size;
  const cost = figures && monthlyCost(figures.totals, namespace);
  const openAccount = () => push('AccountOverview', { accountId: account.id });

  return (
    <Screen
      {...frame}
      body="rows"
      actions={
        <>
          <IconButton label="Rank all namespaces" icon={ListOrdered} onPress={openAccount} />
          <IconButton
            label="Refresh figures"
            icon={RefreshCw}
            disabled={fetched.loading}
            onPress={fetched.reload}
          />
        </>
      }
    >
      <Headline account={account} fetched={fetched} size={size} dollars={cost?.dollars} />
      <BindingsSection namespace={namespace} />
      {figures && <UsageCharts {...figures} />}
      {cost && <CostSection cost={cost} />}
      <Row
        icon={ListOrdered}
        title="Account overview"
        subtitle={`Ranks the namespaces of ${account.name}`}
        chevron
        undivided
        onPress={openAccount}
      />
    </Screen>
  );
}

function CostSection({ cost }: { cost: MonthlyCost }) {
  return (
    <Section
      title="Estimated monthly cost"
      footer={`The last ${HISTORY_DAYS} days and the latest size at list prices, before what your plan includes. This is not a bill.`}
    >
      {cost.lines.map((line) => {
        const amount = (line.what === 'bytes' ? formatBytes : formatCount)(line.amount);
        return (
          <CostRow
            key={line.what}
            title={NAMES[line.what]}
            subtitle={`${amount} at ${formatRate(line)}`}
            dollars={line.dollars}
          />
        );
      })}
      <CostRow title="Total" dollars={cost.dollars} />
    </Section>
  );
}

function CostRow({
  title,
  subtitle,
  dollars,
}: {
  title: string;
  subtitle?: string;
  dollars: number;
}) {
  const price = formatDollars(dollars);
  const variant = subtitle ? 'body' : 'heading';
  return (
    <Row
      label={[title, subtitle, price].filter(Boolean).join(', ')}
      title={<Text variant={variant}>{title}</Text>}
      subtitle={subtitle}
      trailing={
        <Text variant={variant} tabular>
          {price}
        </Text>
      }
    />
  );
}

import type { Account, NamespaceUsage } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { push, type Ranking } from '../../navigation';
import { useIsCheckedWhole, useUsage } from '../../state/usage';
import {
  Chip,
  formatBytes,
  formatCount,
  formatQuantity,
  Inline,
  List,
  space,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { BindingsStatus } from '../usage';
import { ChartBar } from './chart-bar';
import { formatDollars, NAMES } from './words';

const DELETED = 'Deleted or unlisted namespaces';

type Measure = {
  label: string;
  /** `undefined` where Cloudflare has no figure. */
  of: (usage: NamespaceUsage, bindings: number | undefined) => number | undefined;
  format: (amount: number) => string;
};

const counted = (what: 'reads' | 'writes' | 'deletes' | 'lists'): Measure => ({
  label: NAMES[what],
  of: ({ totals }) => totals[what],
  format: formatCount,
});

const MEASURES: Record<Ranking, Measure> = {
  cost: { label: 'Cost', of: ({ cost }) => cost.dollars, format: formatDollars },
  bytes: { label: NAMES.bytes, of: ({ totals }) => totals.size?.bytes, format: formatBytes },
  keys: { label: 'Keys', of: ({ totals }) => totals.size?.keys, format: formatCount },
  reads: counted('reads'),
  writes: counted('writes'),
  deletes: counted('deletes'),
  lists: counted('lists'),
  bindings: {
    label: 'Bindings',
    of: (_, bindings) => bindings,
    format: (count) => (count > 0 ? formatQuantity(count, 'binding') : 'None found'),
  },
};

type Props = {
  account: Account;
  headline: ReactNode;
  usage: readonly NamespaceUsage[];
  hasFigures: boolean;
  rankedBy: Ranking;
  onRank: (by: Ranking) => void;
};

/** An account's namespaces, with the most of one measure first. Only Bindings reads its Workers. */
export function RankedList({ account, headline, usage, hasFigures, rankedBy, onRank }: Props) {
  const { bindings } = useUsage();
  const noneFound = useIsCheckedWhole(account.id) ? 0 : undefined;
  const { of, format } = MEASURES[rankedBy];

  const rows = (hasFigures || rankedBy === 'bindings' ? usage : [])
    .map((it) => ({
      namespace: it.namespace,
      amount: of(it, it.namespace ? (bindings[it.namespace.id]?.length ?? noneFound) : undefined),
    }))
    .filter(({ namespace, amount }) => namespace ?? amount)
    .sort((a, b) => (b.amount ?? -1) - (a.amount ?? -1));
  const total = rows.reduce((sum, { amount = 0 }) => sum + amount, 0);

  return (
    <List
      data={rows}
      keyExtractor={({ namespace }) => namespace?.id ?? DELETED}
      ListHeaderComponent={
        <>
          {headline}
          <Inline wrap gap="none" role="group" aria-label="Rank by" style={styles.measures}>
            {(Object.keys(MEASURES) as Ranking[]).map((by) => (
              <Chip
                key={by}
                label={MEASURES[by].label}
                selected={by === rankedBy}
                onPress={() => onRank(by)}
              />
            ))}
          </Inline>
          {rankedBy === 'bindings' && <BindingsStatus account={account} />}
        </>
      }
      renderItem={({ item: { namespace, amount } }) => (
        <ChartBar
          name={namespace ? visibleText(namespace.title) : DELETED}
          title={
            namespace ? (
              <StoredText text={namespace.title} wrap />
            ) : (
              <Text color="muted">{DELETED}</Text>
            )
          }
          words={amount === undefined ? 'Unknown' : format(amount)}
          count={amount ?? 0}
          longest={rows[0]?.amount ?? 0}
          total={amount === undefined || total === 0 ? undefined : total}
          onPress={namespace ? () => push('Overview', { namespaceId: namespace.id }) : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  measures: { columnGap: space.sm, paddingHorizontal: space.lg },
});

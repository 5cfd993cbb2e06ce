// A forecast against the free plan's day. An instant namespace, or an account marked paid, has no such quota.

import { isKind, quotaLeft, type Forecast, type Namespace, type QuotaLine } from '@cloud-kv/core';
import { currentApi } from '../../state/session';
import { setPaid, useIsPaid } from '../../state/usage';
import { Fact, formatCount, formatTime, Notice } from '../../ui';
import { ExtrasNotice } from '../sign-in';
import { useAccountFigures } from './use-usage';

type Props = { namespace: Namespace; forecast: Forecast };

function useHasQuota({ account, instant }: Namespace): boolean {
  return !useIsPaid(account.id) && !instant;
}

function useQuota({ namespace, forecast }: Props) {
  const fetched = useAccountFigures(namespace.account);
  const { answer } = fetched;
  return {
    ...fetched,
    left: answer && quotaLeft(answer.figures, forecast, currentApi().serverNow()),
  };
}

const describeLeft = ({ what, left, perDay }: QuotaLine) =>
  `${formatCount(left)} of ${formatCount(perDay)} ${what}`;

/** Warns where a run needs more than is left of today's quota or, if that is not known, than all of it. */
export const QuotaNotice = (props: Props) =>
  useHasQuota(props.namespace) ? <Warning {...props} /> : null;

function Warning(props: Props) {
  const { left } = useQuota(props);
  const short = Array.isArray(left) ? left.filter((line) => line.needed > line.left) : [];
  const warning =
    short.length > 0
      ? `On the free plan, about ${short.map(describeLeft).join(' and ')} are left today, and this run needs ${short.map(({ needed }) => formatCount(needed)).join(' and ')}. It would stop part-way and leave your live Workers none until 00:00 UTC.`
      : props.forecast.quotaWarning;
  const markPaid = () => setPaid(props.namespace.account.id, true);
  return (
    warning && (
      <Notice tone="warning" action={{ label: 'This account is paid', onPress: markPaid }}>
        {warning}
      </Notice>
    )
  );
}

/** What is left today of each operation that a run needs. */
export const QuotaFact = (props: Props) =>
  useHasQuota(props.namespace) ? <Left {...props} /> : null;

function Left(props: Props) {
  const { answer, error, loading, left, reload } = useQuota(props);
  if (!left && isKind(error, 'refused')) {
    return (
      <ExtrasNotice
        account={props.namespace.account}
        title="Today’s quota is not known"
        missing={['analytics']}
        onCheckAgain={reload}
      />
    );
  }
  if (!left || !answer) {
    return (
      <Fact label="Free plan">
        {loading ? 'Fetching today’s use' : `Today’s use is not known. ${error?.message ?? ''}`}
      </Fact>
    );
  }
  if (left.length === 0) return null;
  return (
    <Fact label="Free plan">
      {left === 'paid'
        ? 'Today’s use is far past its quota, so this account seems to be paid'
        : `About ${left.map(describeLeft).join(', ')} left today, as of ${formatTime(answer.at)}`}
    </Fact>
  );
}

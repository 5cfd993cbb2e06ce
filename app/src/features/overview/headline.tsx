import { isKind, type Account, type Fetched, type Size } from '@cloud-kv/core';
import { StyleSheet } from 'react-native';
import {
  formatBytes,
  formatCount,
  formatTime,
  Inline,
  Notice,
  Spinner,
  Stack,
  Text,
} from '../../ui';
import { ExtrasNotice } from '../sign-in';
import { formatDay, formatDollars } from './words';

type Props = {
  account: Account;
  fetched: Fetched<unknown> & { reload: () => void };
  size: Size | null | undefined;
  dollars: number | undefined;
  /** One more sentence about them. */
  children?: string;
};

/** The main figures with their date, or why there are none. */
export function Headline({ account, fetched, size, dollars = 0, children }: Props) {
  const { answer, error, loading, reload } = fetched;
  const title = answer ? 'Could not update the figures' : 'No size, traffic or cost to show';
  const figures = {
    Keys: size && formatCount(size.keys),
    Size: size && formatBytes(size.bytes),
    'Monthly cost': formatDollars(dollars),
  };

  return (
    <Stack padded gap="sm">
      {answer && (
        <>
          <Inline wrap gap="md">
            {Object.entries(figures).map(([name, value]) => (
              <Stack
                key={name}
                accessible
                role="group"
                aria-label={`${name}: ${value ?? 'unknown'}`}
                gap="none"
                style={styles.figure}
              >
                <Text variant="caption" color="muted">
                  {name}
                </Text>
                <Text variant="title" color={value ? 'text' : 'muted'} tabular>
                  {value ?? 'Unknown'}
                </Text>
              </Stack>
            ))}
          </Inline>
          <Text variant="caption" color="muted">
            Estimates as of {formatTime(answer.at)}, at list prices.{' '}
            {size
              ? `Keys and size are the peak of ${formatDay(size.day)}.`
              : 'Cloudflare has no recent size, as for a new or empty namespace.'}{' '}
            {children}
          </Text>
        </>
      )}
      {loading ? (
        !answer && (
          <Inline role="status" style={styles.waiting}>
            <Spinner />
            <Text color="muted">Fetching size, traffic and cost</Text>
          </Inline>
        )
      ) : isKind(error, 'refused', 'signed-out') ? (
        <ExtrasNotice
          account={account}
          title={title}
          missing={['analytics']}
          onCheckAgain={reload}
        />
      ) : (
        error && (
          <Notice tone="warning" title={title} action={{ label: 'Try again', onPress: reload }}>
            {error.message}
          </Notice>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  // As tall as the figures, so that what is below does not jump when they come.
  waiting: { minHeight: 88 },
});

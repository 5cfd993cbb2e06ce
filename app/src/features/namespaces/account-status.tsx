import type { AccountOverview } from '@cloud-kv/core';
import { currentSession } from '../../state/session';
import { Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { useSignedOutNotice } from '../sign-in';

/** Why an account shows no namespaces, or only those that were loaded earlier. */
export function AccountStatus({ account }: { account: AccountOverview }) {
  return (
    <Stack padded>
      <Explanation {...account} />
    </Stack>
  );
}

function Explanation({ id, access, problem, namespaces }: AccountOverview) {
  const signedOut = useSignedOutNotice(id);

  if (signedOut) return signedOut;
  if (problem) return <ProblemNotice problem={problem} />;
  return (
    <Inline>
      {!namespaces && <Spinner />}
      <Text variant="caption" color="muted" style={{ flex: 1 }}>
        {!namespaces
          ? 'Loading namespaces'
          : access === 'none'
            ? 'This sign-in has no KV access to this account. Add one with the Workers KV Storage permission.'
            : 'No namespaces in this account'}
      </Text>
    </Inline>
  );
}

export function ProblemNotice({ problem }: { problem: string }) {
  return (
    <Notice
      tone="danger"
      action={{ label: 'Try again', onPress: () => void currentSession().refresh() }}
    >
      {problem}
    </Notice>
  );
}

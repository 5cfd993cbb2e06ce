import type { AccountOverview } from '@cloud-kv/core';
import { currentSession, useSession } from '../../state/session';
import { Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { signInAgain } from '../sign-in';

/** Why an account shows no namespaces, or only those that were loaded earlier. */
export function AccountStatus({ account }: { account: AccountOverview }) {
  return (
    <Stack padded>
      <Explanation {...account} />
    </Stack>
  );
}

function Explanation({ access, problem, namespaces, credentialId }: AccountOverview) {
  const identity = useSession().identities.find(({ id }) => id === credentialId);

  if (access === 'signed-out' && identity) return <SignedOutNotice identity={identity} />;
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

export function SignedOutNotice({ identity }: { identity: Parameters<typeof signInAgain>[0] }) {
  return (
    <Notice
      tone="warning"
      action={{ label: 'Sign in again', onPress: () => signInAgain(identity) }}
    >
      {identity.kind === 'token'
        ? 'Cloudflare no longer accepts this token.'
        : 'This sign-in has expired, or was withdrawn at Cloudflare.'}
    </Notice>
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

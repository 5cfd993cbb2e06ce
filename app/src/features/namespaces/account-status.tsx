import type { AccountOverview } from '@cloud-kv/core';
import Inbox from 'lucide-react-native/icons/inbox';
import { openBesideTree } from '../../navigation';
import { currentSession, useSession } from '../../state/session';
import { EmptyState, Inline, LoadingState, Notice, Spinner, Stack, Text } from '../../ui';
import { DamagedStorageNotice, ObstacleNotice, SignedOutNotice } from '../sign-in';
import { obstacleUnder } from './directory-rows';

const WRITE_ASSUMED =
  'Cloudflare has not yet said whether this token may write. You can try, and the app keeps asking.';

/** Why an account shows no namespaces, only those that were loaded earlier, or fewer controls. */
export function AccountStatus({ account }: { account: AccountOverview }) {
  return (
    <Stack padded>
      <Explanation {...account} />
    </Stack>
  );
}

function Explanation({ obstacles, problem, namespaces, writeAssumed }: AccountOverview) {
  const obstacle = obstacleUnder({ obstacles });
  if (problem) return <ProblemNotice problem={problem} />;
  if (obstacle) return <ObstacleNotice obstacle={obstacle} />;
  if (writeAssumed) return <Notice>{WRITE_ASSUMED}</Notice>;
  return (
    <Inline>
      {!namespaces && <Spinner />}
      <Text variant="caption" color="muted" style={{ flex: 1 }}>
        {namespaces ? 'No namespaces in this account' : 'Loading namespaces'}
      </Text>
    </Inline>
  );
}

function ProblemNotice({ problem }: { problem: string }) {
  return (
    <Notice
      tone="danger"
      action={{ label: 'Try again', onPress: () => void currentSession().refresh() }}
    >
      {problem}
    </Notice>
  );
}

/** Trouble with a sign-in that no account in the list shows. */
export function IdentityNotices() {
  const { identities, accounts, storageDamaged } = useSession();
  const signedOut = identities.filter(
    ({ id, access }) =>
      access === 'signed-out' &&
      !accounts.some(
        (account) => !account.onlyRemembered && obstacleUnder(account)?.credentialId === id,
      ),
  );
  const problems = new Set(
    identities.flatMap(({ access, problem }) => (access !== 'signed-out' && problem) || []),
  );
  if (!storageDamaged && signedOut.length === 0 && problems.size === 0) return null;

  return (
    <Stack padded gap="sm">
      <DamagedStorageNotice />
      {signedOut.map((identity) => (
        <SignedOutNotice key={identity.id} identity={identity} />
      ))}
      {[...problems].map((problem) => (
        <ProblemNotice key={problem} problem={problem} />
      ))}
    </Stack>
  );
}

/** The Sidebar with no rows. A sign-in in trouble already has a notice above it. */
export function NothingListed() {
  const { accounts, identities, refreshing } = useSession();
  if (accounts.some(({ onlyRemembered }) => !onlyRemembered)) {
    return (
      <Stack padded gap="xs">
        <Text variant="label">No namespace matches</Text>
        <Text variant="caption" color="muted">
          Go to looks at titles, labels, namespace IDs and account names.
        </Text>
      </Stack>
    );
  }
  if (refreshing) return <LoadingState label="Loading accounts" />;
  if (identities.some(({ access, problem }) => problem || access === 'signed-out')) return null;
  return (
    <EmptyState
      icon={Inbox}
      title="No accounts"
      message="This sign-in covers no Cloudflare account. Add one that does."
      action={{ label: 'Choose another sign-in', onPress: () => openBesideTree('AddSignIn') }}
    />
  );
}

import Inbox from 'lucide-react-native/icons/inbox';
import { openBesideTree } from '../../navigation';
import { useSession } from '../../state/session';
import { EmptyState, LoadingState, Stack, Text } from '../../ui';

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

import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { openBesideTree } from '../../navigation';
import { useSession } from '../../state/session';
import { EmptyState, LoadingState } from '../../ui';
import { setSidebarFilter } from './sidebar-view';

/** The Sidebar with no rows. A sign-in in trouble already has a notice above it. */
export function NothingListed() {
  const { accounts, identities, refreshing } = useSession();
  if (accounts.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No namespace matches"
        message="The filter looks at titles, namespace IDs and account names."
        action={{ label: 'Show all', onPress: () => setSidebarFilter('') }}
      />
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

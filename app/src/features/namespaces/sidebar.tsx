import type { Access, AccountOverview } from '@cloud-kv/core';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo } from 'react';
import { openBesideTree, openNamespace } from '../../navigation';
import { currentSession, leaveDemo, useIsDemo, useSession } from '../../state/session';
import { EmptyState, IconButton, List, LoadingState, Screen, SearchField } from '../../ui';
import { AccountRow } from './account-row';
import { AccountStatus } from './account-status';
import { directoryRows, type DirectoryRow } from './directory-rows';
import { IdentityNotices } from './identity-notices';
import { NamespaceRow } from './namespace-row';
import { SidebarFooter } from './sidebar-footer';
import { setSidebarFilter, useSidebarView } from './sidebar-view';

const STRONGEST_FIRST: Access[] = ['write', 'read', 'none', 'signed-out'];

const connectionMode = (accounts: readonly AccountOverview[]) =>
  STRONGEST_FIRST.find((level) => accounts.some((it) => it.namespaces && it.access === level));

const refresh = () => currentSession().refresh();
const addSignIn = () => openBesideTree('AddSignIn');

export function Sidebar({ selectedNamespaceId }: { selectedNamespaceId?: string }) {
  const { accounts, refreshing } = useSession();
  const { filter, collapsed } = useSidebarView();
  const isDemo = useIsDemo();
  const rows = useMemo(
    () => directoryRows(accounts, filter, collapsed),
    [accounts, filter, collapsed],
  );
  const mode = connectionMode(accounts);

  function renderRow({ item }: { item: DirectoryRow }) {
    const { account } = item;
    if (item.kind === 'status') return <AccountStatus account={account} />;
    if (item.kind === 'account') {
      return (
        <AccountRow
          account={account}
          expanded={item.expanded}
          showAccess={account.access !== mode}
        />
      );
    }
    const { namespace } = item;
    return (
      <NamespaceRow
        namespace={namespace}
        selected={namespace.id === selectedNamespaceId}
        onPress={() => openNamespace(namespace.id)}
      />
    );
  }

  return (
    <Screen
      title="Namespaces"
      body="fill"
      actions={
        <>
          <IconButton
            label="Search all namespaces"
            icon={Search}
            onPress={() => openBesideTree('Search', {})}
          />
          {isDemo ? (
            <IconButton label="Leave the demo" icon={LogOut} onPress={leaveDemo} />
          ) : (
            <IconButton label="Add sign-in" icon={UserPlus} onPress={addSignIn} />
          )}
          <IconButton
            label="Reload accounts"
            icon={RefreshCw}
            disabled={refreshing}
            onPress={() => void refresh()}
          />
        </>
      }
      pinned={
        <SearchField
          label="Filter by name"
          icon={ListFilter}
          value={filter}
          onChangeText={setSidebarFilter}
        />
      }
      footer={<SidebarFooter mode={mode} />}
    >
      <List
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        onRefresh={refresh}
        ListHeaderComponent={IdentityNotices}
        ListEmptyComponent={NothingListed}
      />
    </Screen>
  );
}

function NothingListed() {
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
      action={{ label: 'Choose another sign-in', onPress: addSignIn }}
    />
  );
}

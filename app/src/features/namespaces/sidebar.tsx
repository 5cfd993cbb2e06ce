import type { Access, AccountOverview, Namespace } from '@cloud-kv/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { openBesideTree, openNamespace } from '../../navigation';
import { currentSession, useIsDemo, useSession } from '../../state/session';
import { IconButton, List, Screen, SearchField, visibleText } from '../../ui';
import { askToLeaveDemo } from '../sign-in';
import { AccountRow } from './account-row';
import { AccountStatus } from './account-status';
import { directoryRows, type DirectoryRow } from './directory-rows';
import { IdentityNotices } from './identity-notices';
import { NamespaceMenu } from './namespace-menu';
import { NamespaceRow } from './namespace-row';
import { NothingListed } from './nothing-listed';
import { SidebarFooter } from './sidebar-footer';
import { setSidebarFilter, useSidebarView } from './sidebar-view';
import { useTopOnChange } from './use-top-on-change';

const STRONGEST_FIRST: Access[] = ['write', 'read', 'none', 'signed-out'];

const connectionMode = (accounts: readonly AccountOverview[]) =>
  STRONGEST_FIRST.find((level) => accounts.some((it) => it.namespaces && it.access === level));

const refresh = () => currentSession().refresh();

export function Sidebar({ selectedNamespaceId }: { selectedNamespaceId?: string }) {
  const { accounts, refreshing } = useSession();
  const { filter, collapsed } = useSidebarView();
  const list = useTopOnChange(filter);
  const isDemo = useIsDemo();
  const rows = useMemo(
    () => directoryRows(accounts, filter, collapsed),
    [accounts, filter, collapsed],
  );
  const mode = connectionMode(accounts);
  // One menu serves every row. It keeps its namespace while it closes.
  const [menu, setMenu] = useState<{ namespace: Namespace; visible: boolean } | null>(null);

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
        action={
          <IconButton
            label={`Actions for ${visibleText(namespace.title)}`}
            icon={Ellipsis}
            color="muted"
            onPress={() => setMenu({ namespace, visible: true })}
          />
        }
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
            <IconButton label="Leave the demo" icon={LogOut} onPress={askToLeaveDemo} />
          ) : (
            <IconButton
              label="Add sign-in"
              icon={UserPlus}
              onPress={() => openBesideTree('AddSignIn')}
            />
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
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        onRefresh={refresh}
        ListHeaderComponent={IdentityNotices}
        ListEmptyComponent={NothingListed}
      />
      {menu && (
        <NamespaceMenu
          {...menu}
          selected={menu.namespace.id === selectedNamespaceId}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </Screen>
  );
}

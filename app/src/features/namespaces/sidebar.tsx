import { placeId, type Access, type AccountOverview, type Namespace } from '@cloud-kv/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { openBesideTree, openNamespace } from '../../navigation';
import { marksOf, useMarks } from '../../state/namespace-marks';
import { reloadPins } from '../../state/places';
import { currentSession, useIsDemo, useSession } from '../../state/session';
import { formatQuantity, IconButton, List, Row, Screen, Text, visibleText } from '../../ui';
import { GoToField, GoToStatus, useFoundPlaces, useGoTo, type FoundPlace } from '../go-to';
import { PinnedSection, PlaceRow, RecentSection } from '../pins';
import { askToLeaveDemo } from '../sign-in';
import { AccountRow } from './account-row';
import { AccountStatus, IdentityNotices, NothingListed } from './account-status';
import { directoryRows, type DirectoryRow } from './directory-rows';
import { NamespaceMenu } from './namespace-menu';
import { NamespaceRow } from './namespace-row';
import { SidebarFooter } from './sidebar-footer';
import { toggleHidden, useSidebarView } from './sidebar-view';

type SidebarRow = DirectoryRow | { kind: 'place'; key: string; found: FoundPlace };

const STRONGEST_FIRST: Access[] = ['write', 'read', 'none', 'signed-out'];

const connectionMode = (accounts: readonly AccountOverview[]) =>
  STRONGEST_FIRST.find((level) =>
    accounts.some((it) => it.namespaces && !it.checking && it.access === level),
  );

const refresh = () => Promise.all([reloadPins(), currentSession().refresh()]);

/** What comes before the accounts. The pins stay mounted under Go to, or they would be read again. */
function Home() {
  const isGoing = useGoTo().text.trim() !== '';
  return (
    <>
      <IdentityNotices />
      <GoToStatus />
      <View style={isGoing && { display: 'none' }}>
        <PinnedSection />
        <RecentSection />
      </View>
    </>
  );
}

const findMatches = (filter: string) =>
  directoryRows(currentSession().state.accounts, { filter, marks: marksOf }).flatMap((row) =>
    row.kind === 'namespace' ? row.namespace : [],
  );

export function Sidebar({ selectedNamespaceId }: { selectedNamespaceId?: string }) {
  const { accounts, refreshing } = useSession();
  const { collapsed, showsHidden } = useSidebarView();
  const { text: filter } = useGoTo();
  const marks = useMarks();
  const isDemo = useIsDemo();
  const directory = useMemo(
    () => directoryRows(accounts, { filter, marks, collapsed, showsHidden }),
    [accounts, filter, marks, collapsed, showsHidden],
  );
  const places = useFoundPlaces().map((found): SidebarRow => ({
    kind: 'place',
    key: placeId(found.place),
    found,
  }));
  const mode = connectionMode(accounts);
  // One menu serves every row. It keeps its namespace while it closes.
  const [menu, setMenu] = useState<{ namespace: Namespace; visible: boolean } | null>(null);

  function renderRow({ item }: { item: SidebarRow }) {
    if (item.kind === 'place') return <PlaceRow {...item.found} />;
    const { account } = item;
    if (item.kind === 'status') return <AccountStatus account={account} />;
    if (item.kind === 'account') {
      const showAccess = account.access !== mode && !account.checking;
      return <AccountRow account={account} expanded={item.expanded} showAccess={showAccess} />;
    }
    if (item.kind === 'hidden') {
      const count = formatQuantity(item.count, 'hidden namespace');
      return (
        <Row
          label={`${count} in ${account.name}`}
          title={
            <Text variant="caption" color="muted">
              {count}
            </Text>
          }
          expanded={showsHidden}
          onPress={toggleHidden}
        />
      );
    }
    const { namespace } = item;
    return (
      <NamespaceRow
        namespace={namespace}
        stem={item.stem}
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
            <IconButton
              label="Leave the demo"
              icon={LogOut}
              onPress={() => void askToLeaveDemo()}
            />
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
      pinned={<GoToField findMatches={findMatches} />}
      footer={<SidebarFooter mode={mode} />}
    >
      <List
        subject={filter}
        data={[...places, ...directory]}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        onRefresh={refresh}
        ListHeaderComponent={Home}
        keyboardDismissMode="on-drag"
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

import { scopeLabel, type NameScope, type Namespace } from '@cloud-kv/core';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rows from 'lucide-react-native/icons/rows-3';
import Search from 'lucide-react-native/icons/search';
import Table from 'lucide-react-native/icons/table-2';
import { useSnapshot } from 'valtio';
import { openBesideTree } from '../../navigation';
import { treeSelection } from '../../state/key-selection';
import { IconButton, MenuButton, useLayout, visibleText, type MenuItem } from '../../ui';
import { useBulkActions } from '../bulk';
import { copyItems } from '../links';
import { usePinItem } from '../pins';
import { refreshLabel } from '../usage';
import { chooseListView, listView } from './list-view';
import type { ScopeKeys } from './use-loading';

type Props = { namespace: Namespace; segments: string[]; scope: NameScope; loaded: ScopeKeys };

export function TreeActions({ namespace, segments, scope, loaded }: Props) {
  const bulk = useBulkActions(namespace);
  const namespaceId = namespace.id;
  const place = { namespaceId, segments };
  const pinItem = usePinItem(namespace, place);
  const { values, table } = useSnapshot(listView);
  const tableItem: MenuItem = {
    label: table ? 'Show as a list' : 'Show as a table',
    description: table ? undefined : 'Across the window, while no key is open',
    icon: table ? Rows : Table,
    onPress: () => chooseListView({ table: !table }),
  };

  const more: MenuItem[] = [
    {
      label: 'Select keys',
      description: 'Or whole branches, to delete, export, copy or expire them',
      icon: ListChecks,
      disabled: loaded.count === 0,
      onPress: () => treeSelection.add(namespaceId),
    },
    {
      label: 'Overview',
      description: 'What binds it, and its size, traffic and cost',
      icon: Gauge,
      onPress: () => openBesideTree('Overview', { namespaceId }),
    },
    {
      label: 'Insights',
      description: 'The largest branches, and when keys expire',
      icon: ChartBar,
      onPress: () => openBesideTree('Overview', { namespaceId, tab: 'insights' }),
    },
    {
      label: 'Compare',
      description: 'With another namespace',
      icon: GitCompareArrows,
      disabled: !loaded.online,
      onPress: () => openBesideTree('Compare', { namespaceId, scope }),
    },
    {
      label: values ? 'Hide values in rows' : 'Show values in rows',
      icon: values ? EyeOff : Eye,
      onPress: () => chooseListView({ values: !values }),
    },
    ...(useLayout() === 'stack' ? [] : [tableItem]),
    pinItem,
    ...copyItems(namespace, place, loaded.keys.prefixOf(segments)),
    {
      label: refreshLabel(namespace),
      icon: RefreshCw,
      disabled: loaded.unpaid.length > 0,
      onPress: () => void loaded.refresh(),
    },
  ];

  return (
    <>
      <IconButton
        label="Search"
        icon={Search}
        onPress={() => openBesideTree('Search', { namespaceId })}
      />
      <MenuButton
        label="Bulk actions"
        subtitle={`For ${visibleText(scopeLabel(scope))}`}
        icon={Layers}
        disabled={!loaded.online}
        items={bulk.itemsFor(scope)}
      />
      <MenuButton label="More" title={namespace.title} storedTitle items={more} />
    </>
  );
}

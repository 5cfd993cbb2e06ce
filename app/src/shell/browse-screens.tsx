import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import { chooseListView, KeyTree, useWantsTable } from '../features/keys';
import { Sidebar } from '../features/namespaces';
import type { ScreenProps } from '../navigation/routes';
import { EmptyState, useLayout } from '../ui';

// On a wide window these two are drawn as panes, and their place in the stack says what to do next.

export function SidebarScreen() {
  if (useLayout() === 'stack') return <Sidebar />;
  return (
    <EmptyState icon={Database} title="Choose a namespace" message="Its keys open as a tree." />
  );
}

export function KeyTreeScreen({ route }: ScreenProps<'KeyTree'>) {
  const isTable = useWantsTable();
  if (useLayout() === 'stack') return <KeyTree {...route.params} />;
  if (isTable) return null;
  return (
    <EmptyState
      icon={KeyRound}
      title="Choose a key"
      message="Its value, expiration and metadata appear here."
      action={{ label: 'Show keys as a table', onPress: () => chooseListView({ table: true }) }}
    />
  );
}

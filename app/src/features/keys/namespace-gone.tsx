import Database from 'lucide-react-native/icons/database';
import { openSidebar } from '../../navigation';
import { EmptyState, Screen } from '../../ui';

export function NamespaceGone() {
  return (
    <Screen title="Namespace" body="fill">
      <EmptyState
        icon={Database}
        title="This namespace is not available"
        message="It was deleted, or no sign-in reaches it any more."
        action={{ label: 'Show namespaces', onPress: openSidebar }}
      />
    </Screen>
  );
}

import Database from 'lucide-react-native/icons/database';
import { openSidebar, push } from '../../navigation';
import { currentSession, useIsDemo, useSession } from '../../state/session';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '../../ui';

/** Stands in for a screen whose namespace is not listed: a link may lead to it before that. */
export function NamespaceGone() {
  const { identities, accounts, refreshing } = useSession();
  const problem = [...identities, ...accounts].find((it) => it.problem)?.problem;
  const addSignIn = !useIsDemo() && !refreshing && (
    <Button label="Use another sign-in" onPress={() => push('AddSignIn', { keepPlace: true })} />
  );

  return (
    <Screen title="Namespace" body="fill" footer={addSignIn}>
      {refreshing ? (
        <LoadingState label="Looking for the namespace" />
      ) : problem ? (
        <ErrorState
          title="Not every namespace could be listed"
          message={problem}
          onRetry={() => void currentSession().refresh()}
        />
      ) : (
        <EmptyState
          icon={Database}
          title="This namespace is not available"
          message="It was deleted, or none of your sign-ins reaches it."
          action={{ label: 'Show namespaces', onPress: openSidebar }}
        />
      )}
    </Screen>
  );
}

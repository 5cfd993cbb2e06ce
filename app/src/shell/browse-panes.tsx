import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyTree } from '../features/keys';
import { Sidebar } from '../features/namespaces';
import { closeScreen, goBack } from '../navigation/navigate';
import { browsingPart, paramsOf, type StackRoute } from '../navigation/stack';
import { useBackRequests } from '../platform/back-requests';
import { useFocusMemory } from '../platform/focus-memory';
import {
  ErrorBoundary,
  hairline,
  makeStyles,
  useIsSideways,
  useLayout,
  WayBackContext,
} from '../ui';

type Props = { routes: readonly (StackRoute & { key: string })[]; children: ReactNode };

/**
 * There is one stack at every width, so a resize unmounts no draft. A wide window only adds panes
 * beside it, drawn from the Sidebar and branches at the bottom of that stack.
 */
export function BrowsePanes({ routes, children }: Props) {
  const styles = useStyles();
  const layout = useLayout();
  useBackRequests(routes.length > 1, goBack);
  useFocusMemory(routes.at(-1)?.key);

  const browsing = browsingPart(routes);
  const branchRoute = browsing.at(-1);
  const branch = paramsOf('KeyTree', branchRoute);
  const selectedKey = routes
    .map((route) => paramsOf('KeyDetail', route))
    .findLast((key) => key && key.namespaceId === branch?.namespaceId)?.name;

  // On a phone's side a review needs the whole window: its diff, and its buttons beside that.
  const needsWindow = useIsSideways() && routes.at(-1)?.name === 'PlanReview';
  const wide = layout !== 'stack' && browsing.length > 0 && !needsWindow;
  const showsSidebar = wide && (layout === 'three-panes' || !branch);
  const canGoUp = !showsSidebar || branch?.segments.length !== 0;

  return (
    <View style={styles.panes}>
      {showsSidebar && (
        <View
          role="navigation"
          aria-label="Accounts and namespaces"
          style={[styles.pane, styles.sidebar]}
        >
          <ErrorBoundary>
            <Sidebar selectedNamespaceId={branch?.namespaceId} />
          </ErrorBoundary>
        </View>
      )}
      {wide && branchRoute && branch && (
        <View
          role="navigation"
          aria-label="Keys"
          style={[styles.pane, layout === 'two-panes' ? styles.halfTree : styles.tree]}
        >
          <WayBackContext
            value={canGoUp ? { kind: 'back', onPress: () => closeScreen(branchRoute.key) } : null}
          >
            <ErrorBoundary key={branchRoute.key}>
              <KeyTree {...branch} selectedKey={selectedKey} />
            </ErrorBoundary>
          </WayBackContext>
        </View>
      )}
      <View role="main" style={styles.stack}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { borderRightWidth: hairline, borderColor: theme.border },
  sidebar: { width: 320 },
  halfTree: { width: '44%', maxWidth: 380 },
  tree: { width: '30%', minWidth: 360, maxWidth: 460 },
  stack: { flex: 1 },
}));

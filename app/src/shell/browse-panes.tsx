import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyTree, useWantsTable } from '../features/keys';
import { Sidebar } from '../features/namespaces';
import { useNoteOpenedKey } from '../features/pins';
import { closeScreen, currentStack, goBack, openSidebar } from '../navigation/navigate';
import { browsingPart, paramsOf, treePane, type StackRoute } from '../navigation/stack';
import { useBackRequests, useFocusMemory } from '../platform/browser-habits';
import {
  ErrorBoundary,
  hairline,
  makeStyles,
  useIsSideways,
  useKeyboard,
  useLayout,
  WayBackContext,
} from '../ui';

type Props = { routes: readonly (StackRoute & { key: string })[]; children: ReactNode };

/** Signed out, there is no Sidebar. */
const showGoTo = () => currentStack()[0]?.name === 'Sidebar' && openSidebar();

/**
 * There is one stack at every width, so a resize unmounts no draft. A wide window only adds panes
 * beside it, drawn from the Sidebar and branches at the bottom of that stack.
 */
export function BrowsePanes({ routes, children }: Props) {
  const styles = useStyles();
  const layout = useLayout();
  useBackRequests(routes.length > 1, goBack);
  useKeyboard(showGoTo);
  useFocusMemory(routes.at(-1)?.key);
  // Noting it draws the Sidebar again, which can wait until the key is on screen.
  useNoteOpenedKey(useDeferredValue(paramsOf('KeyDetail', routes.at(-1))));

  const tree = treePane(routes);
  // On a phone's side a review needs the whole window: its diff, and its buttons beside that.
  const needsWindow = useIsSideways() && routes.at(-1)?.name === 'PlanReview';
  const wide = layout !== 'stack' && browsingPart(routes).length > 0 && !needsWindow;
  const showsSidebar = wide && (layout === 'three-panes' || !tree);
  const canGoUp = !showsSidebar || tree?.segments.length !== 0;
  const isTable = useWantsTable() && routes.at(-1)?.name === 'KeyTree';
  const treeWidth = layout === 'two-panes' ? styles.half : styles.tree;

  return (
    <View style={styles.panes}>
      {showsSidebar && (
        <View
          role="navigation"
          aria-label="Accounts and namespaces"
          style={[styles.pane, layout === 'two-panes' ? styles.half : styles.sidebar]}
        >
          <ErrorBoundary>
            <Sidebar selectedNamespaceId={tree?.namespaceId} />
          </ErrorBoundary>
        </View>
      )}
      {wide && tree && (
        <View
          role="navigation"
          aria-label="Keys"
          style={isTable ? styles.stack : [styles.pane, treeWidth]}
        >
          <WayBackContext
            value={canGoUp ? { kind: 'back', onPress: () => closeScreen(tree.closes.key) } : null}
          >
            <ErrorBoundary key={JSON.stringify([tree.namespaceId, tree.segments])}>
              <KeyTree
                namespaceId={tree.namespaceId}
                segments={tree.segments}
                selectedKey={tree.selectedKey}
              />
            </ErrorBoundary>
          </WayBackContext>
        </View>
      )}
      <View role="main" style={isTable ? styles.folded : styles.stack}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { borderRightWidth: hairline, borderColor: theme.border },
  sidebar: { width: '25%', minWidth: 320, maxWidth: 400 },
  half: { width: '44%', minWidth: 320, maxWidth: 380 },
  tree: { width: '30%', minWidth: 360, maxWidth: 460 },
  // It keeps its native stack, which `display: none` would unmount.
  folded: { width: 0, overflow: 'hidden' },
  stack: { flex: 1 },
}));

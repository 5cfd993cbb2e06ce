import { isKeyName, type Place } from '@cloud-kv/core';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { clearTreeFilter } from '../state/tree-filter';
import { allRoutes } from './folding';
import type { Routes } from './routes';
import {
  branchStack,
  browsingPart,
  isSameRoute,
  placeStack,
  reusing,
  stepStack,
  treePane,
  type StackRoute,
} from './stack';

// These are plain functions because panes, menus and toasts have no screen of their own to ask.
// Whatever would remove a screen with a draft is held up by that screen's `useDraftGuard`.

export const navigationRef = createNavigationContainerRef<Routes>();

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

export function currentStack(): readonly StackRoute[] {
  return allRoutes(navigationRef.current?.getRootState() ?? { routes: [] });
}

export function showStack(wanted: StackRoute[]): void {
  const routes = reusing(currentStack(), wanted);
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/** Opens a screen on top. A double tap opens it once. */
export function push(...[name, params]: Destination): void {
  if (isSameRoute(currentStack().at(-1), { name, params })) return;
  // The keyboard would stay for a field in a pane, and hide half of the new screen.
  Keyboard.dismiss();
  navigationRef.dispatch(StackActions.push(name, params));
}

export function replace(...[name, params]: Destination): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Closes one screen and all above it, or does nothing if it has already gone. */
export function closeScreen(routeKey: string): void {
  const routes = currentStack();
  const index = routes.findIndex((route) => route.key === routeKey);
  if (index > 0) navigationRef.dispatch(StackActions.pop(routes.length - index));
}

/** Takes one screen out from under those above it. */
export function dropScreen(routeKey: string): void {
  showStack(currentStack().filter((route) => route.key !== routeKey));
}

/** Closes the screens above one, or does nothing if that has gone. */
export function returnTo(routeKey: string): void {
  const routes = currentStack();
  const above = routes[routes.findIndex((route) => route.key === routeKey) + 1];
  if (above?.key) closeScreen(above.key);
}

/** The key of the screen with this name and these parameters, if it is open. */
export function findScreen(...[name, params]: Destination): string | undefined {
  return currentStack().find((route) => isSameRoute(route, { name, params }))?.key;
}

export const onNavigation = (listener: () => void) => navigationRef.addListener('state', listener);

function openNamespaceId(): string | undefined {
  const named = currentStack().map(
    ({ params }) => (params as { namespaceId?: string } | undefined)?.namespaceId,
  );
  return named.findLast(Boolean);
}

/** The namespace that the user is working in, for what is drawn outside the stack. */
export const useOpenNamespaceId = () => useSyncExternalStore(onNavigation, openNamespaceId);

/** Whether someone is signed in, and the stack has followed. */
export const isBrowsing = () => currentStack()[0]?.name === 'Sidebar';

export function openSidebar(): void {
  showStack([{ name: 'Sidebar' }]);
}

export function openNamespace(namespaceId: string): void {
  showStack(stepStack(currentStack(), namespaceId, []));
}

/** Opens a branch on its own keys, whatever was last typed into its filter. */
export function openBranch(namespaceId: string, segments: readonly string[]): void {
  clearTreeFilter({ namespaceId, segments });
  showStack(stepStack(currentStack(), namespaceId, segments));
}

/** Opens a screen in place of whatever is open above the tree, or beside it on a wide window. */
export function openBesideTree(...[name, params]: Destination): void {
  Keyboard.dismiss();
  const tree = treePane(currentStack());
  const isKeysOwn = tree?.closes.name === 'KeyDetail';
  const below = isKeysOwn
    ? branchStack(tree.namespaceId, tree.segments)
    : browsingPart(currentStack());
  showStack([...below, { name, params }]);
}

export function openKey(namespaceId: string, name: string): void {
  openBesideTree('KeyDetail', { namespaceId, name });
}

/** Opens a place from outside its tree: a pin, a link, Go to. */
export function openPlace(place: Place): void {
  Keyboard.dismiss();
  if (!isKeyName(place)) clearTreeFilter(place);
  showStack(placeStack(currentStack(), place));
}

import { isKeyName, splitKey, type Place } from '@cloud-kv/core';
import type { Routes } from './routes';

/** One entry of the stack. An entry that keeps its `key` keeps its screen mounted. */
export type StackRoute = { key?: string; name: string; params?: object };

type Params<Name extends keyof Routes> = Routes[Name];

export function paramsOf<Name extends keyof Routes>(name: Name, route: StackRoute | undefined) {
  return route?.name === name ? (route.params as Params<Name>) : undefined;
}

export function isSameRoute(a: StackRoute | undefined, b: StackRoute): boolean {
  if (a?.name !== b.name) return false;
  return a.params === b.params || JSON.stringify(a.params) === JSON.stringify(b.params);
}

/** The stack for a branch: the Sidebar, then one screen for each level, so that Back goes up. */
export function branchStack(namespaceId: string, segments: readonly string[]): StackRoute[] {
  const levels = Array.from({ length: segments.length + 1 }, (_, depth) => ({
    name: 'KeyTree',
    params: { namespaceId, segments: segments.slice(0, depth) },
  }));
  return [{ name: 'Sidebar' }, ...levels];
}

/** The stack for a branch that is entered from `current`, so that Back leads to where one was. */
export function stepStack(
  current: readonly StackRoute[],
  namespaceId: string,
  segments: readonly string[],
): StackRoute[] {
  const above = current.flatMap((route) => {
    const level = paramsOf('KeyTree', route);
    const isAbove =
      level?.namespaceId === namespaceId &&
      level.segments.length < segments.length &&
      level.segments.every((segment, at) => segment === segments[at]);
    return isAbove ? { name: 'KeyTree', params: level } : [];
  });
  const branch = { name: 'KeyTree', params: { namespaceId, segments: [...segments] } };
  return [{ name: 'Sidebar' }, ...above, branch];
}

/** `wanted`, with the screens that it shares with the bottom of `current` left as they are. */
export function reusing(current: readonly StackRoute[], wanted: StackRoute[]): StackRoute[] {
  const differs = wanted.findIndex((route, index) => !isSameRoute(current[index], route));
  const shared = differs === -1 ? wanted.length : differs;
  return [...current.slice(0, shared), ...wanted.slice(shared)];
}

/** The screens that only browse, from the Sidebar down to the open branch. */
export function browsingPart<Route extends StackRoute>(routes: readonly Route[]): Route[] {
  const end = routes.findIndex(({ name }) => name !== 'Sidebar' && name !== 'KeyTree');
  return routes.slice(0, end === -1 ? undefined : end);
}

/** The level that the tree shows beside the stack. `closes` is the screen that it goes with. */
type TreePane<Route> = Routes['KeyTree'] & { closes: Route; selectedKey?: string };

/**
 * The open branch, unless the open key is of another namespace, as a hit of a search can be. The
 * tree is then that key's own, since Edit and Delete must not stand beside a stranger's title.
 */
export function treePane<Route extends StackRoute>(
  routes: readonly Route[],
): TreePane<Route> | null {
  const branchRoute = browsingPart(routes).at(-1);
  const branch = paramsOf('KeyTree', branchRoute);
  const keyRoute = routes.findLast(({ name }) => name === 'KeyDetail');
  const key = paramsOf('KeyDetail', keyRoute);
  if (keyRoute && key && key.namespaceId !== branch?.namespaceId) {
    const segments = splitKey(key.name).slice(0, -1);
    return { namespaceId: key.namespaceId, segments, closes: keyRoute, selectedKey: key.name };
  }
  return branchRoute && branch ? { ...branch, closes: branchRoute, selectedKey: key?.name } : null;
}

/** The levels above a place are left out, since each would spend a listing that nobody asked for. */
export function placeStack(current: readonly StackRoute[], place: Place): StackRoute[] {
  const { namespaceId } = place;
  if (!isKeyName(place)) {
    const params = { namespaceId, segments: [...place.segments] };
    return [{ name: 'Sidebar' }, { name: 'KeyTree', params }];
  }
  const browsing = browsingPart(current);
  const isInTree = paramsOf('KeyTree', browsing.at(-1))?.namespaceId === namespaceId;
  const detail = { name: 'KeyDetail', params: { namespaceId, name: place.name } };
  return [...(isInTree ? browsing : [{ name: 'Sidebar' }]), detail];
}

/** The key or branch that is open, under whatever lies on top of it. */
export const placeOf = (routes: readonly StackRoute[]): Place | undefined =>
  routes.map((it) => paramsOf('KeyDetail', it) ?? paramsOf('KeyTree', it)).findLast(Boolean);

export const startsWith = (routes: readonly StackRoute[], start: readonly StackRoute[]) =>
  start.every((route, index) => isSameRoute(routes[index], route));

export const isSameStack = (a: readonly StackRoute[], b: readonly StackRoute[]) =>
  a.length === b.length && startsWith(a, b);

/** Screens that only show. A form, a review or a comparison is never opened by Back or Forward. */
const ONLY_SHOWING = [
  'Sidebar',
  'KeyTree',
  'KeyDetail',
  'Search',
  'Overview',
  'AccountOverview',
  'Activity',
  'Settings',
];

/** As much of an earlier stack as is still open, or may be opened again. */
export function revisitable(earlier: readonly StackRoute[], current: readonly StackRoute[]) {
  const end = earlier.findIndex(
    ({ name }, at) =>
      !ONLY_SHOWING.includes(name) && !startsWith(current, earlier.slice(0, at + 1)),
  );
  return earlier
    .slice(0, end === -1 ? undefined : end)
    .map(({ name, params }) => ({ name, params }));
}

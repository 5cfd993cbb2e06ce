// Each level of a tree is a screen of the stack, and a name may have hundreds of levels. So those in
// the middle are folded away: the router and the app count them, but the navigator never draws them.

import type { Router, StackNavigationState } from '@react-navigation/native';
import type { Routes } from './routes';
import { browsingPart } from './stack';

/** The Sidebar and the first three levels, which keep their place in their lists. */
const KEPT_BELOW = 4;
/** The open level, and the two that Back leads to. */
const KEPT_ABOVE = 3;

type State = StackNavigationState<Routes>;
type Stack<Route> = { index: number; routes: Route[]; folded?: Route[] };

/** Every screen of the stack, drawn or not. */
export function allRoutes<Route>({ routes, folded = [] }: Omit<Stack<Route>, 'index'>): Route[] {
  return [...routes.slice(0, KEPT_BELOW), ...folded, ...routes.slice(KEPT_BELOW)];
}

function unfold(state: State): State {
  const routes = allRoutes(state);
  return { ...state, ...{ folded: [] }, routes, index: routes.length - 1 };
}

function fold(state: State): State {
  const routes = allRoutes(state);
  const count = browsingPart(routes).length - KEPT_BELOW - KEPT_ABOVE;
  if (count <= 0) return state;
  const folded = routes.splice(KEPT_BELOW, count);
  return { ...state, ...{ folded }, routes, index: routes.length - 1 };
}

export function withFolding<Action extends { type: string }>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(unfold(state), action, options);
      // A reset leaves a partial state, which is folded once it has been made whole.
      return next?.stale === false ? fold(next) : next;
    },
    getRehydratedState: (state, options) =>
      state.stale === false ? state : fold(router.getRehydratedState(state, options)),
    getStateForRouteNamesChange: (state, options) =>
      fold(router.getStateForRouteNamesChange(unfold(state), options)),
  };
}

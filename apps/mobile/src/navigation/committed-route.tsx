import { useRootNavigationState, useRoute } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

interface RouteTree {
  routes: readonly { key?: string; state?: RouteTree }[];
}

function hasRoute({ routes }: RouteTree, routeKey: string): boolean {
  return routes.some(({ key, state }) => key === routeKey || (state && hasRoute(state, routeKey)));
}

/**
 * Renders `children` once the root navigation state has their route. When a `Stack.Protected` guard
 * opens, the route renders one commit earlier, and the actions of a navigator in it are dropped.
 */
export function CommittedRoute({ children }: PropsWithChildren): ReactNode {
  return hasRoute(useRootNavigationState(), useRoute().key) ? children : null;
}

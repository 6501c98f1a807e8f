import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** The longest interval between the two taps of a double tap. */
const DOUBLE_TAP_MS = 400;
const IDLE_STATE = { pressedControlId: null as string | null, isBlocking: false };

const guardStore = createStore(() => IDLE_STATE);
let timeoutId: ReturnType<typeof setTimeout> | undefined;

function recordPress(pressedControlId: string): void {
  clearTimeout(timeoutId);
  guardStore.setState({ pressedControlId });
  timeoutId = setTimeout(() => guardStore.setState(IDLE_STATE), DOUBLE_TAP_MS);
}

function blockSecondTap(): void {
  if (guardStore.getState().pressedControlId !== null) guardStore.setState({ isBlocking: true });
}

interface RouteNavigation {
  isFocused(): boolean;
  addListener(type: 'blur', listener: () => void): () => void;
}

const RouteNavigationContext = createContext<RouteNavigation | null>(null);

/**
 * Returns a function that records a press of the calling control. It returns false if the control's
 * route has lost the focus, as it has by the second tap on a button that navigates.
 */
export function useRegisterPress(): () => boolean {
  const controlId = useId();
  const navigation = use(RouteNavigationContext);
  useLayoutEffect(
    () => () => {
      if (guardStore.getState().pressedControlId === controlId) blockSecondTap();
    },
    [controlId],
  );
  return () => {
    if (navigation?.isFocused() === false) return false;
    recordPress(controlId);
    return true;
  };
}

function TouchBlocker(): ReactElement | null {
  const isBlocking = useStore(guardStore, (state) => state.isBlocking);
  if (!isBlocking) return null;
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}

/**
 * Wraps a route. When a press changes the route or removes its own control, it blocks touches until
 * `DOUBLE_TAP_MS` after that press, so that a second tap cannot reach the control that replaced it.
 */
export function DoubleTapGuard({
  navigation,
  children,
}: PropsWithChildren<{ navigation: RouteNavigation }>): ReactElement {
  useEffect(() => navigation.addListener('blur', blockSecondTap), [navigation]);
  return (
    <RouteNavigationContext value={navigation}>
      {children}
      <TouchBlocker />
    </RouteNavigationContext>
  );
}

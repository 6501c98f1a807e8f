import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ToastView, type ToastViewProps } from './toast-view.tsx';

/** Gives the current toast a row of its own on the focused route, so that it covers no control. */
export function ToastOutlet(props: ToastViewProps): ReactNode {
  return useIsFocused() && <ToastView {...props} />;
}

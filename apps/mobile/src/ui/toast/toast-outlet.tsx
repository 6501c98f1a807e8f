import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { ToastContext } from './toast-provider.tsx';
import { ToastView, type ToastViewProps } from './toast-view.tsx';

/** Gives the current toast a row of its own on the focused route, so that it covers no control. */
export function ToastOutlet(props: ToastViewProps): ReactNode {
  // The error screen renders outside `ToastProvider`, where there is never a toast.
  const hasToast = use(ToastContext) !== null;
  return useIsFocused() && hasToast && <ToastView {...props} />;
}

import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Action } from '../inline-action.tsx';
import { useAnnouncement } from '../use-announcement.ts';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** A screen reader's user has to move the focus through the screen to reach the action. */
const SCREEN_READER_DURATION_MS = 60_000;

export interface Toast {
  message: string;
  action?: Action;
}

/** Null dismisses the current toast. */
type ShowToast = (toast: Toast | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
export const ToastContext = createContext<Toast | null>(null);

/** Holds one toast at a time, which a `ToastOutlet` shows. A new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [usesScreenReader, setUsesScreenReader] = useState(false);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast?.action) void AccessibilityInfo.isScreenReaderEnabled().then(setUsesScreenReader);
  }, [toast]);

  useEffect(() => {
    if (!toast) return undefined;
    const actionDurationMs = usesScreenReader ? SCREEN_READER_DURATION_MS : DURATION_WITH_ACTION_MS;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? actionDurationMs : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, usesScreenReader]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

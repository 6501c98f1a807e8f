import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastView, type Toast } from './toast-view.tsx';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** A screen reader's user has to move the focus through the screen to reach the action. */
const SCREEN_READER_DURATION_MS = 60_000;

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time above `children`; a new toast replaces the current one. */
export function ToastProvider({
  hasTabBar = false,
  children,
}: PropsWithChildren<{ hasTabBar?: boolean }>): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [usesScreenReader, setUsesScreenReader] = useState(false);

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
      {children}
      {toast && (
        <ToastView
          key={toast.message}
          toast={toast}
          hasTabBar={hasTabBar}
          onDismiss={() => setToast(null)}
        />
      )}
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ToastView, type Toast } from './toast-view.tsx';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time above `children`; a new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

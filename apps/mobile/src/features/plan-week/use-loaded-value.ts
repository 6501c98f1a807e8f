import { useEffect, useEffectEvent, useState } from 'react';

interface LoadedValue<Value> {
  /** Null until the first load succeeds. It keeps its value during a reload. */
  value: Value | null;
  hasFailed: boolean;
  reload: () => void;
}

/** Calls `loadValue` on mount and on `reload`. The result of a superseded call is ignored. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): LoadedValue<Value> {
  const [result, setResult] = useState({ value: null as Value | null, hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    startLoading().then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      () => isCurrent && setResult({ value: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}

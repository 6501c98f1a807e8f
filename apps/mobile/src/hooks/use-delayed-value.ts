import { useEffect, useState } from 'react';

/**
 * Returns `value` one render later, so that a field shows a keystroke before its results render.
 *
 * `useDeferredValue` must not feed a FlashList. The list drops the layouts of removed items while it
 * renders, and throws if a cell reports its layout before an interruptible render commits.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value), 0);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return delayedValue;
}

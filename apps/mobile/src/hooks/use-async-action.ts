import { getErrorMessage } from '@weeknight/client/api/errors.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** The latest failure, in words for the user. */
  errorMessage: string | null;
  /** The server's code for the latest failure, if the server rejected the request. */
  errorCode: string | null;
  clearError: () => void;
}

/** Tracks the progress and failure of a request or a form submission. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return {
    run: runAction,
    isPending,
    errorMessage: error === null ? null : getErrorMessage(error),
    errorCode: error instanceof ApiError ? error.code : null,
    clearError: () => setError(null),
  };
}

/** A `fetch` that gets no response, and fails only when it is aborted. */
export function stallRequest(_url: string, { signal }: { signal: AbortSignal }) {
  return new Promise<never>((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Caches `compute` by the identity of both arguments, for as long as both are alive. */
export function memoizePair<First extends object, Second extends object, Result>(
  compute: (first: First, second: Second) => NonNullable<Result>,
): (first: First, second: Second) => Result {
  const resultsBySecond = new WeakMap<Second, WeakMap<First, Result>>();
  return (first, second) => {
    const results = resultsBySecond.get(second) ?? new WeakMap<First, Result>();
    const cachedResult = results.get(first);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(first, second);
    resultsBySecond.set(second, results.set(first, result));
    return result;
  };
}

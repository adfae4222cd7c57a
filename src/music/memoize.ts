const MAX_ENTRY_COUNT = 4096;

/** Caches a pure function of a string. Callers share its results and must not change them. The cache is bounded. */
export function memoize<Result extends NonNullable<unknown> | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      cache.set(text, (result = compute(text)));
    }
    return result;
  };
}

/** Returns a function under which concurrent calls with the same `key` share one run of `operation`. */
export function createSingleFlight<T>(): (key: string, operation: () => Promise<T>) => Promise<T> {
  const runsByKey = new Map<string, Promise<T>>();
  return (key, operation) => {
    const run = runsByKey.get(key) ?? operation().finally(() => runsByKey.delete(key));
    runsByKey.set(key, run);
    return run;
  };
}

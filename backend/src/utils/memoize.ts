/** Returns a getter that calls `create` on first use and caches its result. */
export function memoize<Value>(create: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: create() }).value;
}

/** Caches `create` by its string arguments. Constructing an Intl formatter costs far more than using one. */
export function memoize<Arguments extends string[], Value>(
  create: (...parameters: Arguments) => Value,
): (...parameters: Arguments) => Value {
  const cache = new Map<string, Value>();
  return (...parameters) => {
    const key = parameters.join(' ');
    let value = cache.get(key);
    if (value === undefined) {
      value = create(...parameters);
      cache.set(key, value);
    }
    return value;
  };
}

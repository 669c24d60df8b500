/** Caches `createValue`; constructing an `Intl` format is slow on Hermes. */
export function memoizeByKey<Key, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

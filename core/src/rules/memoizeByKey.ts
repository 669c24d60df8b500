/** Caches a pure function, such as one that constructs an `Intl` format, which is slow on Hermes. */
export function memoizeByKey<Key, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = createValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

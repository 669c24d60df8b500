import type { KeyValueStorage } from '../platform/storage/KeyValueStorage';

const UNREADABLE_PREFIX = 'unreadable/';

/** A zod schema, or any object whose `parse` throws on invalid input. */
export interface Parser<Value> {
  parse(json: unknown): Value;
}

export interface JsonStorage {
  /** Returns undefined for a missing or unreadable value. */
  readValue<Value>(key: string, parser: Parser<Value>): Value | undefined;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  listKeys(prefix: string): string[];
  /** Whether reading `key` has failed since it was last written. */
  isUnreadable(key: string): boolean;
}

/** An unreadable value is reported once, and copied aside before it is replaced. */
export function createJsonStorage(
  storage: KeyValueStorage,
  onUnreadable: (key: string) => void,
): JsonStorage {
  const unreadableTexts = new Map<string, string>();

  function listKeys(prefix: string): string[] {
    return storage.listKeys().filter(key => key.startsWith(prefix));
  }

  function preserveUnreadableText(key: string): void {
    const text = unreadableTexts.get(key);
    if (text === undefined) {
      return;
    }
    const copyIndex = listKeys(UNREADABLE_PREFIX).length;
    storage.setString(`${UNREADABLE_PREFIX}${copyIndex}/${key}`, text);
    unreadableTexts.delete(key);
  }

  return {
    readValue(key, parser) {
      const text = storage.getString(key);
      if (text === undefined || unreadableTexts.has(key)) {
        return undefined;
      }
      try {
        return parser.parse(JSON.parse(text));
      } catch {
        unreadableTexts.set(key, text);
        onUnreadable(key);
        return undefined;
      }
    },
    writeValue(key, value) {
      preserveUnreadableText(key);
      storage.setString(key, JSON.stringify(value));
    },
    removeValue(key) {
      preserveUnreadableText(key);
      storage.removeKey(key);
    },
    listKeys,
    isUnreadable: key => unreadableTexts.has(key),
  };
}

import { z } from 'zod';
import type { JsonStorage } from '../storage/jsonStorage';
import { sortParentsFirst, type Partition, type RowKeys } from './rowLookup';

const countSchema = z.int().positive();
// One comma-separated string, which is faster to validate than an array.
const idsSchema = z.string().transform(text => text.split(','));

/** A durable set of row keys. Launch reads only each partition's count; its ids load on demand. */
export interface RowKeySet {
  getSize(): number;
  /** Returns at most `limit` ids, parents first. */
  listKeys(limit: number): RowKeys[];
  /** Returns those of `keys` that are in the set. */
  intersectKeys(keys: RowKeys[]): RowKeys[];
  addKeys(keys: RowKeys[]): void;
  removeKeys(keys: RowKeys[]): void;
  clearKeys(): void;
}

/** `listAllIds` replaces a partition's unreadable ids, which could have been any of them. */
export function createRowKeySet(
  storage: JsonStorage,
  name: string,
  listAllIds: (partition: Partition) => string[],
): RowKeySet {
  const idsPrefix = `${name}/ids/`;
  const countPrefix = `${name}/count/`;
  const countsByPartition = new Map<Partition, number>();
  const idsByPartition = new Map<Partition, Set<string>>();

  function loadIds(partition: Partition): string[] {
    const key = idsPrefix + partition;
    const ids = storage.readValue(key, idsSchema) ?? [];
    return storage.isUnreadable(key) ? listAllIds(partition) : ids;
  }

  function cacheIds(partition: Partition, ids: Set<string>): void {
    idsByPartition.set(partition, ids);
    countsByPartition.set(partition, ids.size);
  }

  function getIds(partition: Partition): Set<string> {
    const ids = idsByPartition.get(partition) ?? new Set(loadIds(partition));
    cacheIds(partition, ids);
    return ids;
  }

  function writeIds(partition: Partition, ids: Set<string>): void {
    // The count is absent while the ids change, so a kill cannot leave it wrong.
    storage.removeValue(countPrefix + partition);
    if (ids.size === 0) {
      storage.removeValue(idsPrefix + partition);
      cacheIds(partition, ids);
      return;
    }
    storage.writeValue(idsPrefix + partition, [...ids].join(','));
    cacheIds(partition, ids);
    storage.writeValue(countPrefix + partition, ids.size);
  }

  for (const key of storage.listKeys(idsPrefix)) {
    const partition = key.slice(idsPrefix.length);
    const count = storage.readValue(countPrefix + partition, countSchema);
    countsByPartition.set(partition, count ?? getIds(partition).size);
  }

  return {
    getSize: () =>
      [...countsByPartition.values()].reduce((sum, count) => sum + count, 0),
    listKeys(limit) {
      const keys: RowKeys[] = [];
      let remainingCount = limit;
      for (const partition of sortParentsFirst([...countsByPartition.keys()])) {
        if (remainingCount > 0) {
          const ids = [...getIds(partition)].slice(0, remainingCount);
          keys.push({ partition, ids });
          remainingCount -= ids.length;
        }
      }
      return keys;
    },
    intersectKeys: keys =>
      keys.map(({ partition, ids }) => {
        const storedIds = getIds(partition);
        return { partition, ids: ids.filter(id => storedIds.has(id)) };
      }),
    addKeys(keys) {
      for (const { partition, ids } of keys) {
        const storedIds = getIds(partition);
        if (ids.some(id => !storedIds.has(id))) {
          writeIds(partition, new Set([...storedIds, ...ids]));
        }
      }
    },
    removeKeys(keys) {
      for (const { partition, ids } of keys) {
        const storedIds = getIds(partition);
        if (ids.some(id => storedIds.has(id))) {
          const remainingIds = new Set(storedIds);
          ids.forEach(id => remainingIds.delete(id));
          writeIds(partition, remainingIds);
        }
      }
    },
    clearKeys() {
      storage.listKeys(`${name}/`).forEach(storage.removeValue);
      countsByPartition.clear();
      idsByPartition.clear();
    },
  };
}

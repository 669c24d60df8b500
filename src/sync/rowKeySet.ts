import { TABLE_NAMES, type TableName } from '@rangeline/core';
import { z } from 'zod';
import type { JsonStorage } from '../storage/jsonStorage';

const SEGMENT_PREFIX = 'syncQueue/segments/';
const MAX_SEGMENT_SIZE = 500;

/** Identifies rows of one table. Entries are stored by metric, so only they have a `metricId`. */
export interface RowKeys {
  table: TableName;
  metricId?: string;
  ids: string[];
}

const segmentSchema = z.object({
  table: z.enum(TABLE_NAMES),
  metricId: z.string().optional(),
  // One comma-separated string, so that start-up does not validate each id.
  ids: z.string().transform(text => text.split(',')),
});

/** A durable set of row keys. It is stored in bounded segments, so a write never grows with the set. */
export interface RowKeySet {
  getSize(): number;
  hasId(id: string): boolean;
  /** Returns at most `limit` ids, parents first. */
  listKeys(isIncluded: (id: string) => boolean, limit: number): RowKeys[];
  hasUnreadableSegment(): boolean;
  addKeys(keys: RowKeys): void;
  removeIds(ids: Set<string>): void;
  clearKeys(): void;
}

function compareParentsFirst(left: RowKeys, right: RowKeys): number {
  return TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table);
}

export function createRowKeySet(storage: JsonStorage): RowKeySet {
  const segmentsByIndex = new Map<number, RowKeys>();
  const segmentIndexesById = new Map<string, number>();
  let nextIndex = 0;
  let hasUnreadableSegment = false;

  function cacheSegment(index: number, segment: RowKeys): void {
    segmentsByIndex.set(index, segment);
    segment.ids.forEach(id => segmentIndexesById.set(id, index));
  }

  function writeSegment(index: number, segment: RowKeys): void {
    if (segment.ids.length === 0) {
      storage.removeValue(SEGMENT_PREFIX + index);
      segmentsByIndex.delete(index);
    } else {
      storage.writeValue(SEGMENT_PREFIX + index, {
        ...segment,
        ids: segment.ids.join(','),
      });
      cacheSegment(index, segment);
    }
  }

  function findSegmentWithCapacity({
    table,
    metricId,
  }: RowKeys): [number, RowKeys] {
    const existingSegment = [...segmentsByIndex].find(
      ([, segment]) =>
        segment.table === table &&
        segment.metricId === metricId &&
        segment.ids.length < MAX_SEGMENT_SIZE,
    );
    return existingSegment ?? [nextIndex++, { table, metricId, ids: [] }];
  }

  for (const key of storage.listKeys(SEGMENT_PREFIX)) {
    const index = Number(key.slice(SEGMENT_PREFIX.length));
    const segment = storage.readValue(key, segmentSchema);
    nextIndex = Math.max(nextIndex, index + 1);
    if (segment) {
      cacheSegment(index, segment);
    } else {
      hasUnreadableSegment = true;
    }
  }

  return {
    getSize: () => segmentIndexesById.size,
    hasId: id => segmentIndexesById.has(id),
    listKeys(isIncluded, limit) {
      const keys: RowKeys[] = [];
      let remainingCount = limit;
      for (const segment of [...segmentsByIndex.values()].sort(
        compareParentsFirst,
      )) {
        const ids = segment.ids.filter(isIncluded).slice(0, remainingCount);
        keys.push({ ...segment, ids });
        remainingCount -= ids.length;
        if (remainingCount === 0) {
          break;
        }
      }
      return keys;
    },
    hasUnreadableSegment: () => hasUnreadableSegment,
    addKeys(keys) {
      const newIds = [...new Set(keys.ids)].filter(
        id => !segmentIndexesById.has(id),
      );
      while (newIds.length > 0) {
        const [index, segment] = findSegmentWithCapacity(keys);
        const addedIds = newIds.splice(
          0,
          MAX_SEGMENT_SIZE - segment.ids.length,
        );
        writeSegment(index, { ...segment, ids: [...segment.ids, ...addedIds] });
      }
    },
    removeIds(ids) {
      const indexes = new Set([...ids].map(id => segmentIndexesById.get(id)));
      for (const [index, segment] of segmentsByIndex) {
        if (indexes.has(index)) {
          writeSegment(index, {
            ...segment,
            ids: segment.ids.filter(id => !ids.has(id)),
          });
          segment.ids
            .filter(id => ids.has(id))
            .forEach(id => segmentIndexesById.delete(id));
        }
      }
    },
    clearKeys() {
      storage.listKeys(SEGMENT_PREFIX).forEach(storage.removeValue);
      segmentsByIndex.clear();
      segmentIndexesById.clear();
      hasUnreadableSegment = false;
    },
  };
}

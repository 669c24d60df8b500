import type { Entry } from '@rangeline/core';
import { z } from 'zod';
import type { JsonStorage } from './jsonStorage';
import { decodeShard, encodeShard } from './shardFormat';

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** Cached access to shards. A shard holds one metric's entries of one month. */
export interface ShardStorage {
  /** Newest first. A listed month may have no entries. */
  listMonths(metricId: string): readonly Month[];
  readShard(metricId: string, month: Month): readonly Entry[];
  writeShard(metricId: string, month: Month, entries: readonly Entry[]): void;
  /** Adds `months` to the metric's index. Call it before writing their shards. */
  registerMonths(metricId: string, months: Month[]): void;
  clearCache(): void;
}

// One comma-separated string, so that start-up does not validate an array per metric.
const monthIndexSchema = z.string().transform(text => text.split(','));

function sortNewestFirst(months: Iterable<Month>): Month[] {
  return [...months].sort().reverse();
}

function getShardKey(metricId: string, month: Month): string {
  return `shards/${metricId}/${month}`;
}

function getMonthIndexKey(metricId: string): string {
  return `months/${metricId}`;
}

export function createShardStorage(storage: JsonStorage): ShardStorage {
  const monthsByMetricId = new Map<string, readonly Month[]>();
  const shardsByKey = new Map<string, readonly Entry[]>();

  function loadMonths(metricId: string): Month[] {
    const key = getMonthIndexKey(metricId);
    const months = storage.readValue(key, monthIndexSchema);
    if (!storage.isUnreadable(key)) {
      return months ?? [];
    }
    const shardPrefix = getShardKey(metricId, '');
    const shardKeys = storage.listKeys(shardPrefix);
    return sortNewestFirst(
      shardKeys.map(shardKey => shardKey.slice(shardPrefix.length)),
    );
  }

  function listMonths(metricId: string): readonly Month[] {
    const months = monthsByMetricId.get(metricId) ?? loadMonths(metricId);
    monthsByMetricId.set(metricId, months);
    return months;
  }

  return {
    listMonths,
    readShard(metricId, month) {
      const key = getShardKey(metricId, month);
      const entries =
        shardsByKey.get(key) ??
        storage.readValue(key, {
          parse: json => decodeShard(json, metricId),
        }) ??
        [];
      shardsByKey.set(key, entries);
      return entries;
    },
    writeShard(metricId, month, entries) {
      const key = getShardKey(metricId, month);
      storage.writeValue(key, encodeShard(entries));
      shardsByKey.set(key, entries);
    },
    registerMonths(metricId, months) {
      const knownMonths = listMonths(metricId);
      if (months.every(month => knownMonths.includes(month))) {
        return;
      }
      const allMonths = sortNewestFirst(new Set([...knownMonths, ...months]));
      storage.writeValue(getMonthIndexKey(metricId), allMonths.join(','));
      monthsByMetricId.set(metricId, allMonths);
    },
    clearCache: () => shardsByKey.clear(),
  };
}

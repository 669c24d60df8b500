import {
  entrySchema,
  getEntryDate,
  groupByKey,
  type Entry,
} from '@rangeline/core';
import { z } from 'zod';
import type { JsonStorage } from './jsonStorage';
import { createShardStorage, type Month } from './shardStorage';

const PENDING_MOVE_KEY = 'pendingMove';

/**
 * Moving an entry to another month changes two shards. The move is recorded first
 * and overlays both shards until they are written, so that a kill or a failed
 * write in between neither loses nor duplicates the entry.
 */
const moveSchema = z.object({ entry: entrySchema, sourceMonth: z.string() });
type Move = z.infer<typeof moveSchema>;

/** Entries, tombstones included, loaded on demand by metric and month. */
export interface EntryRepository {
  /** Newest first. */
  listMonths(metricId: string): readonly Month[];
  /** In no particular order. */
  readMonth(metricId: string, month: Month): readonly Entry[];
  /** Loads every month when an id is missing, so call it once per batch. */
  findEntries(metricId: string, ids: Iterable<string>): Map<string, Entry>;
  /** Stores an entry with a new id, without loading other months. */
  insertEntry(entry: Entry): void;
  upsertEntries(metricId: string, entries: readonly Entry[]): void;
  clearCache(): void;
}

function getEntryMonth(entry: Entry): Month {
  return getEntryDate(entry).slice(0, 7);
}

export function createEntryRepository(storage: JsonStorage): EntryRepository {
  const shards = createShardStorage(storage);
  let pendingMove = storage.readValue(PENDING_MOVE_KEY, moveSchema);

  function readMonth(metricId: string, month: Month): readonly Entry[] {
    const entries = shards.readShard(metricId, month);
    const movedEntry = pendingMove?.entry;
    if (movedEntry?.metricId !== metricId) {
      return entries;
    }
    const otherEntries = entries.filter(entry => entry.id !== movedEntry.id);
    return getEntryMonth(movedEntry) === month
      ? [...otherEntries, movedEntry]
      : otherEntries;
  }

  function findEntries(
    metricId: string,
    ids: Iterable<string>,
  ): Map<string, Entry> {
    const requestedIds = new Set(ids);
    const entriesById = new Map<string, Entry>();
    for (const month of shards.listMonths(metricId)) {
      if (entriesById.size === requestedIds.size) {
        break;
      }
      readMonth(metricId, month)
        .filter(entry => requestedIds.has(entry.id))
        .forEach(entry => entriesById.set(entry.id, entry));
    }
    return entriesById;
  }

  function completePendingMove(): void {
    if (!pendingMove) {
      return;
    }
    const { entry, sourceMonth } = pendingMove;
    for (const month of [getEntryMonth(entry), sourceMonth]) {
      shards.writeShard(
        entry.metricId,
        month,
        readMonth(entry.metricId, month),
      );
    }
    storage.removeValue(PENDING_MOVE_KEY);
    pendingMove = undefined;
  }

  function moveEntry(move: Move): void {
    completePendingMove();
    shards.registerMonths(move.entry.metricId, [getEntryMonth(move.entry)]);
    storage.writeValue(PENDING_MOVE_KEY, move);
    pendingMove = move;
    completePendingMove();
  }

  function writeEntries(metricId: string, entries: readonly Entry[]): void {
    completePendingMove();
    const entriesByMonth = groupByKey(entries, getEntryMonth);
    shards.registerMonths(metricId, [...entriesByMonth.keys()]);
    for (const [month, changedEntries] of entriesByMonth) {
      const mergedEntries = [...readMonth(metricId, month), ...changedEntries];
      const entriesById = new Map(
        mergedEntries.map(entry => [entry.id, entry]),
      );
      shards.writeShard(metricId, month, [...entriesById.values()]);
    }
  }

  function upsertEntries(metricId: string, entries: readonly Entry[]): void {
    const storedEntries = findEntries(
      metricId,
      entries.map(entry => entry.id),
    );
    for (const entry of entries) {
      const storedEntry = storedEntries.get(entry.id);
      if (storedEntry && getEntryMonth(storedEntry) !== getEntryMonth(entry)) {
        moveEntry({ entry, sourceMonth: getEntryMonth(storedEntry) });
      }
    }
    writeEntries(metricId, entries);
  }

  return {
    listMonths: shards.listMonths,
    readMonth,
    findEntries,
    insertEntry: entry => writeEntries(entry.metricId, [entry]),
    upsertEntries,
    clearCache: shards.clearCache,
  };
}

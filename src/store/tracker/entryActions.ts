import { entrySchema, isImportedEntry, type Entry } from '@rangeline/core';
import type { ActionContext } from './actionContext';
import { createSyncedRow, reviseRow } from './rowVersions';

export type EntryInput = Pick<
  Entry,
  'value' | 'recordedAt' | 'utcOffsetMinutes' | 'note'
>;
export type EntryKey = Pick<Entry, 'id' | 'metricId'>;

export interface EntryActions {
  /** Also finds a tombstone. */
  findEntry(key: EntryKey): Entry | undefined;
  addEntry(metricId: string, input: EntryInput): Entry;
  updateEntry(key: EntryKey, changes: Partial<EntryInput>): void;
  deleteEntry(key: EntryKey): void;
  /** Undoes `deleteEntry`. */
  restoreEntry(key: EntryKey): void;
}

export function createEntryActions({
  repositories: { entries },
  writer,
  clock,
}: ActionContext): EntryActions {
  function findEntry({ id, metricId }: EntryKey): Entry | undefined {
    return entries.findEntries(metricId, [id]).get(id);
  }

  function editEntry(key: EntryKey, changes: Partial<Entry>): void {
    const storedEntry = findEntry(key);
    if (!storedEntry) {
      throw new Error(
        `metricId ${key.metricId} has no entry with id ${key.id}`,
      );
    }
    const isUserEdited =
      isImportedEntry(storedEntry) || storedEntry.isUserEdited;
    const entry = reviseRow(storedEntry, { ...changes, isUserEdited }, clock);
    writer.saveRows({ entries: [entrySchema.parse(entry)] });
  }

  return {
    findEntry,
    addEntry(metricId, input) {
      const entry = entrySchema.parse({
        ...input,
        ...createSyncedRow(clock),
        metricId,
        origin: 'manual',
      });
      writer.saveNewEntry(entry);
      return entry;
    },
    updateEntry: editEntry,
    deleteEntry: key =>
      editEntry(key, { deletedAt: clock.getCurrentTime().toISOString() }),
    restoreEntry: key => editEntry(key, { deletedAt: null }),
  };
}

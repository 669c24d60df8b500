import { reminderSchema, type Reminder } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { JsonStorage } from '../storage/jsonStorage';
import { createRecordRepository } from '../storage/recordRepository';

/** The device's reminders. Actions throw when a write fails. */
export interface Reminders {
  /** Includes the reminders of deleted metrics, which are neither shown nor scheduled. */
  store: StoreApi<{ reminders: Reminder[] }>;
  /** Inserts or replaces each reminder by its id. */
  saveReminders(reminders: Reminder[]): void;
  deleteReminders(reminderIds: string[]): void;
}

export function createReminders(recordStorage: JsonStorage): Reminders {
  const repository = createRecordRepository(
    recordStorage,
    'reminders',
    reminderSchema,
  );
  const store = createStore(() => ({ reminders: repository.listRows() }));

  function writeAndPublish(writeRows: () => void): void {
    try {
      writeRows();
    } finally {
      // Also after a failure, since the earlier writes of the batch are stored.
      store.setState({ reminders: repository.listRows() });
    }
  }

  return {
    store,
    saveReminders(reminders) {
      const rows = reminders.map(reminder => reminderSchema.parse(reminder));
      writeAndPublish(() => rows.forEach(repository.saveRow));
    },
    deleteReminders(reminderIds) {
      writeAndPublish(() => reminderIds.forEach(repository.removeRow));
    },
  };
}

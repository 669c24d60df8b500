import type { JsonStorage, Parser } from './jsonStorage';

/** Rows that are stored one to a key and all held in memory. Includes tombstones. */
export interface RecordRepository<Row> {
  listRows(): Row[];
  findRow(id: string): Row | undefined;
  /** Throws when `id` is unknown. */
  getRow(id: string): Row;
  saveRow(row: Row): void;
  removeRow(id: string): void;
}

export function createRecordRepository<Row extends { id: string }>(
  storage: JsonStorage,
  tableName: string,
  parser: Parser<Row>,
): RecordRepository<Row> {
  const keyPrefix = `${tableName}/`;
  const rowsById = new Map<string, Row>();
  for (const key of storage.listKeys(keyPrefix)) {
    const row = storage.readValue(key, parser);
    if (row) {
      rowsById.set(row.id, row);
    }
  }

  return {
    listRows: () => [...rowsById.values()],
    findRow: id => rowsById.get(id),
    getRow(id) {
      const row = rowsById.get(id);
      if (!row) {
        throw new Error(`Table ${tableName} has no row with id ${id}`);
      }
      return row;
    },
    saveRow(row) {
      storage.writeValue(keyPrefix + row.id, row);
      rowsById.set(row.id, row);
    },
    removeRow(id) {
      storage.removeValue(keyPrefix + id);
      rowsById.delete(id);
    },
  };
}

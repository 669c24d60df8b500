import type { Entry } from '@rangeline/core';

/** A tuple takes less than half the space of an object with field names. */
type StoredEntry = [
  id: Entry['id'],
  value: Entry['value'],
  recordedAt: Entry['recordedAt'],
  utcOffsetMinutes: Entry['utcOffsetMinutes'],
  note: Entry['note'],
  origin: Entry['origin'],
  externalId: Entry['externalId'],
  isUserEdited: Entry['isUserEdited'],
  updatedAt: Entry['updatedAt'],
  deletedAt: Entry['deletedAt'],
];

const STORED_FIELD_COUNT: StoredEntry['length'] = 10;

// Checks only what the rules compute with: `entrySchema` is too slow for a long history.
function isStoredEntry(json: unknown): json is StoredEntry {
  return (
    Array.isArray(json) &&
    json.length === STORED_FIELD_COUNT &&
    Number.isFinite(json[1]) &&
    Number.isFinite(Date.parse(json[2])) &&
    Number.isInteger(json[3])
  );
}

export function encodeShard(entries: readonly Entry[]): StoredEntry[] {
  return entries.map(entry => [
    entry.id,
    entry.value,
    entry.recordedAt,
    entry.utcOffsetMinutes,
    entry.note,
    entry.origin,
    entry.externalId,
    entry.isUserEdited,
    entry.updatedAt,
    entry.deletedAt,
  ]);
}

export function decodeShard(json: unknown, metricId: string): Entry[] {
  if (!Array.isArray(json) || !json.every(isStoredEntry)) {
    throw new TypeError(
      `A shard of metricId ${metricId} is not a list of entries`,
    );
  }
  return json.map(fields => ({
    id: fields[0],
    metricId,
    value: fields[1],
    recordedAt: fields[2],
    utcOffsetMinutes: fields[3],
    note: fields[4],
    origin: fields[5],
    externalId: fields[6],
    isUserEdited: fields[7],
    updatedAt: fields[8],
    deletedAt: fields[9],
  }));
}

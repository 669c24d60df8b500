import {
  convertValue,
  createEntryTime,
  createImportedEntryId,
  createTombstone,
  mergeImportedEntry,
  roundValue,
  type Entry,
  type Metric,
} from '@rangeline/core';
import { SAMPLE_UNITS, type HealthType } from '../platform/health/HealthStore';
import type { DeviceServices } from '../services/createDeviceServices';
import type { TrackedMetric } from '../store/tracker';
import type { HealthValue } from './summarizeSamples';

interface ImportTarget {
  metric: Metric;
  healthType: HealthType;
  timeZone: string;
}

function createEntry(
  { metric, healthType, timeZone }: ImportTarget,
  { externalId, recordedAtMs, value }: HealthValue,
  now: Date,
): Entry {
  // A step count needs no conversion: its unit is a word in the user's language.
  const sampleUnit =
    healthType === 'steps' ? metric.unit : SAMPLE_UNITS[healthType];
  return {
    id: createImportedEntryId(metric.id, healthType, externalId),
    metricId: metric.id,
    value: roundValue(convertValue(value, sampleUnit, metric.unit)),
    ...createEntryTime(new Date(recordedAtMs), timeZone),
    note: null,
    origin: 'health',
    externalId,
    isUserEdited: false,
    updatedAt: now.toISOString(),
    deletedAt: null,
  };
}

/** Writes only the entries that are new or have changed. */
export function saveHealthValues(
  { platform, repositories, tracker }: DeviceServices,
  target: ImportTarget,
  values: HealthValue[],
): void {
  const now = platform.clock.getCurrentTime();
  const importedEntries = values.map(value => createEntry(target, value, now));
  const storedEntries = repositories.entries.findEntries(
    target.metric.id,
    importedEntries.map(entry => entry.id),
  );
  const entries = importedEntries.flatMap(
    entry => mergeImportedEntry(storedEntries.get(entry.id), entry, now) ?? [],
  );
  if (entries.length > 0) {
    tracker.saveRows({ entries });
  }
}

/**
 * A device keeps importing until sync tells it that the metric has a new source. This
 * deletes its entries on the new source's days, which a sum would count twice.
 */
export function deleteSupersededEntries(
  { platform, tracker }: DeviceServices,
  { metric, recordedDays }: TrackedMetric,
  previousType: HealthType,
): void {
  const { source, aggregation, importStartDate } = metric;
  if (
    source === 'manual' ||
    aggregation !== 'sum' ||
    importStartDate === null
  ) {
    return;
  }

  const tombstones: Entry[] = [];
  for (const { date, entries } of recordedDays) {
    if (date < importStartDate) {
      break;
    }
    const entryId = createImportedEntryId(metric.id, previousType, date);
    const entry = entries.find(({ id }) => id === entryId);
    if (entry && !entry.isUserEdited) {
      tombstones.push(createTombstone(entry, platform.clock.getCurrentTime()));
    }
  }
  if (tombstones.length > 0) {
    tracker.saveRows({ entries: tombstones });
  }
}

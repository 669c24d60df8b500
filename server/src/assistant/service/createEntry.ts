import { randomUUID } from 'node:crypto';
import {
  convertValue,
  createEntryTime,
  entrySchema,
  exceedsFutureLimit,
  formatValidationError,
  getCompatibleUnits,
  resolveInstant,
  type Entry,
  type Metric,
} from '@rangeline/core';
import { createHttpError } from '../../http/HttpError';
import type { AssistantContext } from '../AssistantContext';
import type { EntryRequest } from '../schemas/requests';

const DEFAULT_TIME = '12:00';

function resolveRecordedAt(
  { now, timeZone, currentDate }: AssistantContext,
  { recordedAt }: EntryRequest,
): Date {
  if (!recordedAt || recordedAt === currentDate) {
    return now;
  }
  // The request's schema has normalized a time with an offset to UTC.
  if (recordedAt.endsWith('Z')) {
    return new Date(recordedAt);
  }
  const [date, time = DEFAULT_TIME] = recordedAt.split('T');
  return resolveInstant(
    { date, time: time.slice(0, 'HH:mm'.length) },
    timeZone,
  );
}

function convertToMetricUnit(
  metric: Metric,
  { value, unit }: EntryRequest,
): number {
  if (!unit) {
    return value;
  }
  const units = getCompatibleUnits(metric.unit);
  if (!units.includes(unit)) {
    throw createHttpError(
      'invalid_request',
      `unit: Expected one of ${JSON.stringify(units)}, received "${unit}". Omit unit if value is in the metric's unit, "${metric.unit}".`,
    );
  }
  return convertValue(value, unit, metric.unit);
}

/** Validates with the schema and the limit on future dates that the app's form uses. */
export function createEntry(
  context: AssistantContext,
  metric: Metric,
  request: EntryRequest,
): Entry {
  const { now, timeZone, currentDate } = context;
  const { data: entry, error } = entrySchema.safeParse({
    id: randomUUID(),
    metricId: metric.id,
    value: convertToMetricUnit(metric, request),
    ...createEntryTime(resolveRecordedAt(context, request), timeZone),
    note: request.note || null,
    origin: 'assistant',
    updatedAt: now.toISOString(),
  });
  if (error) {
    throw createHttpError('invalid_request', formatValidationError(error));
  }
  if (exceedsFutureLimit(entry.recordedAt, now)) {
    throw createHttpError(
      'invalid_request',
      `recordedAt: ${request.recordedAt} is more than one day ahead. Today is ${currentDate} in ${timeZone}; omit recordedAt to use the current time.`,
    );
  }
  return entry;
}

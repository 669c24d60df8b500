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
import type { EntryRequest } from '@rangeline/core/assistant';
import { addSeconds } from 'date-fns';
import { createHttpError } from '../../http/HttpError';
import type { AssistantContext } from '../AssistantContext';

const DEFAULT_TIME = '12:00';
const UTC_OFFSET_SUFFIX = /(Z|[+-]\d{2}:\d{2})$/;

function resolveRecordedAt(
  { now, timeZone, currentDate }: AssistantContext,
  { recordedAt }: EntryRequest,
): Date {
  if (!recordedAt || recordedAt === currentDate) {
    return now;
  }
  if (UTC_OFFSET_SUFFIX.test(recordedAt)) {
    return new Date(recordedAt);
  }
  const [date, time = DEFAULT_TIME] = recordedAt.split('T');
  const [hour, minute, second = 0] = time.split(':');
  const instant = resolveInstant({ date, time: `${hour}:${minute}` }, timeZone);
  return addSeconds(instant, Number(second));
}

function convertToMetricUnit(
  metric: Metric,
  { value, unit }: EntryRequest,
): number {
  // A metric without a unit is a count, for which an assistant passes a noun such as "steps".
  if (!unit || !metric.unit) {
    return value;
  }
  const units = getCompatibleUnits(metric.unit);
  if (!units.includes(unit)) {
    throw createHttpError(
      'invalid_request',
      `unit: "${unit}" is not one of ${JSON.stringify(units)}. Convert value to the metric's unit, "${metric.unit}", if necessary, and omit unit.`,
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

import {
  convertValue,
  createEntryTime,
  createImportedEntryId,
  exceedsFutureLimit,
  externalIdSchema,
  getEntryDate,
  localDateSchema,
  resolveInstant,
  timestampSchema,
  valueSchema,
  type Entry,
} from '@rangeline/core';
import { z } from 'zod';
import type { SamplePage } from '../providers/ProviderAdapter';
import type { MetricLink } from './links';

// An id with a lone surrogate has no UTF-8 form to derive the entry's id from.
const sampleIdSchema = externalIdSchema.regex(/^\P{Surrogate}+$/u);

const sampleSchema = z.object({
  externalId: sampleIdSchema,
  value: valueSchema,
  recordedAt: z.union([timestampSchema, localDateSchema]),
});

export interface ConvertedPage {
  /** Unique by id, and without the entries of `deletedEntryIds`. */
  entries: Entry[];
  deletedEntryIds: Set<string>;
  skippedCount: number;
}

interface ConversionContext {
  link: MetricLink;
  timeZone: string;
  now: Date;
}

/** A date without a time becomes the start of that date in `timeZone`. */
function parseSampleTime(recordedAt: string, timeZone: string): Date {
  return recordedAt.includes('T')
    ? new Date(recordedAt)
    : resolveInstant({ date: recordedAt, time: '00:00' }, timeZone);
}

/** Returns null for an invalid sample. */
function convertSample(
  rawSample: unknown,
  { link, timeZone, now }: ConversionContext,
): Entry | null {
  const { data: sample } = sampleSchema.safeParse(rawSample);
  if (!sample) {
    return null;
  }
  const { metricId, sourceRef, unit } = link.checkpoint;
  const value = convertValue(sample.value, link.stream.unit, unit);
  const { recordedAt, utcOffsetMinutes } = createEntryTime(
    parseSampleTime(sample.recordedAt, timeZone),
    timeZone,
  );
  if (
    exceedsFutureLimit(recordedAt, now) ||
    !valueSchema.safeParse(value).success
  ) {
    return null;
  }
  return {
    id: createImportedEntryId(metricId, sourceRef, sample.externalId),
    metricId,
    value,
    recordedAt,
    utcOffsetMinutes,
    note: null,
    origin: 'external',
    externalId: sample.externalId,
    isUserEdited: false,
    updatedAt: now.toISOString(),
    deletedAt: null,
  };
}

export function convertPage(
  { samples, deletedIds }: SamplePage,
  context: ConversionContext,
): ConvertedPage {
  const { metricId, sourceRef, importStartDate } = context.link.checkpoint;
  const deletedEntryIds = new Set(
    (deletedIds ?? [])
      .flatMap(externalId => sampleIdSchema.safeParse(externalId).data ?? [])
      .map(externalId =>
        createImportedEntryId(metricId, sourceRef, externalId),
      ),
  );
  const validEntries = samples
    .map(sample => convertSample(sample, context))
    .filter(entry => entry !== null);
  const entriesById = new Map(validEntries.map(entry => [entry.id, entry]));
  return {
    entries: [...entriesById.values()].filter(
      entry =>
        getEntryDate(entry) >= importStartDate &&
        !deletedEntryIds.has(entry.id),
    ),
    deletedEntryIds,
    skippedCount: samples.length - validEntries.length,
  };
}

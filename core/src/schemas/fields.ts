import { z } from 'zod';

export const VALUE_LIMIT = 1e15;
export const MIN_YEAR = 1900;
// One year below the four-digit maximum, so that a UTC offset cannot overflow the year.
const MAX_YEAR = 9998;
const UTC_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;
const YEAR_ERROR = `Year must be from ${MIN_YEAR} to ${MAX_YEAR}`;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function normalizeTimestamp(timestamp: string): string {
  const isNormalized =
    timestamp.length === UTC_TIMESTAMP_LENGTH && timestamp.endsWith('Z');
  return isNormalized ? timestamp : new Date(timestamp).toISOString();
}

export const idSchema = z.uuid().toLowerCase();

/** An instant, normalized to UTC with milliseconds so that string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(normalizeTimestamp)
  .refine(hasSupportedYear, YEAR_ERROR);

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso
  .date({ abort: true })
  .refine(hasSupportedYear, YEAR_ERROR);

export const valueSchema = z.number().gt(-VALUE_LIMIT).lt(VALUE_LIMIT);

/** Trimmed text. NUL is rejected because PostgreSQL cannot store it. */
export const textSchema = z
  .string()
  .trim()
  .refine(text => !text.includes('\0'), 'Text must not contain NUL (U+0000)');

/** A boolean that reads as false when it is absent or null. */
export const flagSchema = z
  .codec(z.boolean().nullish(), z.boolean(), {
    decode: flag => flag ?? false,
    encode: flag => flag,
  })
  .default(false);

/** Accepts an absent field and reads it as null. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export type Timestamp = z.infer<typeof timestampSchema>;
export type LocalDate = z.infer<typeof localDateSchema>;

/** The fields that every synced row has. A row with `deletedAt` is a tombstone. */
export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: makeOptional(timestampSchema),
});

export type SyncedRow = z.infer<typeof syncedRowSchema>;

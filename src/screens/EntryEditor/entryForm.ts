import {
  createEntryTime,
  exceedsFutureLimit,
  getLocalDateTime,
  MAX_NOTE_LENGTH,
  MIN_YEAR,
  resolveInstant,
  textSchema,
  timestampSchema,
  type Entry,
  type EntryTime,
  type LocalDateTime,
} from '@rangeline/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createNumberTextSchema } from '../../components/form/numberTextSchema';
import type { Formatter } from '../../format/createFormatter';
import type { Clock } from '../../platform/clock/Clock';

interface EntryFormValues {
  value: string;
  /** Null until the user picks a time: now for a new entry, unchanged for a stored one. */
  time: EntryTime | null;
  note: string;
}

export interface EntryFormOutput {
  value: number;
  time: EntryTime | null;
  note: string | null;
}

export type EntryForm = UseFormReturn<
  EntryFormValues,
  unknown,
  EntryFormOutput
>;

export function createEntryFormSchema(
  formatter: Formatter,
  clock: Clock,
): z.ZodType<EntryFormOutput, EntryFormValues> {
  const { t } = formatter;
  return z.object({
    value: createNumberTextSchema(formatter),
    time: z
      .custom<EntryTime>()
      .refine(
        time => !exceedsFutureLimit(time.recordedAt, clock.getCurrentTime()),
        t('entry.tooFarAhead'),
      )
      .refine(
        time => timestampSchema.safeParse(time.recordedAt).success,
        t('entry.tooEarly', { year: String(MIN_YEAR) }),
      )
      .nullable(),
    note: textSchema.max(MAX_NOTE_LENGTH).transform(note => note || null),
  });
}

export function getEntryFormDefaults(
  entry: Entry | undefined,
  { formatInputText }: Formatter,
): EntryFormValues {
  return {
    value: entry ? formatInputText(entry.value) : '',
    time: null,
    note: entry?.note ?? '',
  };
}

/**
 * Gives a picked time the offset in force at that time, or returns null if it is
 * still `storedTime`. A value that was recorded in another zone stays in that zone.
 */
export function resolvePickedTime(
  picked: LocalDateTime,
  storedTime: EntryTime | undefined,
  timeZone: string,
): EntryTime | null {
  const zonedTime = createEntryTime(resolveInstant(picked, timeZone), timeZone);
  if (!storedTime) {
    return zonedTime;
  }
  const stored = getLocalDateTime(storedTime);
  if (picked.date === stored.date && picked.time === stored.time) {
    return null;
  }
  const { recordedAt, utcOffsetMinutes } = storedTime;
  const deviceTime = createEntryTime(new Date(recordedAt), timeZone);
  if (deviceTime.utcOffsetMinutes === utcOffsetMinutes) {
    return zonedTime;
  }
  const wallClockMs = resolveInstant(picked, 'UTC').getTime();
  const instant = new Date(wallClockMs - utcOffsetMinutes * 60_000);
  return { recordedAt: instant.toISOString(), utcOffsetMinutes };
}

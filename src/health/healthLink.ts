import {
  FIRST_IMPORT_DAYS,
  getLaterDate,
  getZonedDate,
  idSchema,
  IMPORT_OVERLAP_DAYS,
  localDateSchema,
  shiftDate,
  timestampSchema,
  type LocalDate,
  type Metric,
} from '@rangeline/core';
import { z } from 'zod';
import { HEALTH_TYPES, type HealthType } from '../platform/health/HealthStore';

const checkpointSchema = z.object({
  /** The last imported day. */
  date: localDateSchema,
  timeZone: z.string(),
  /** Days before this one were imported in another time zone. */
  timeZoneStartDate: localDateSchema.nullable(),
});

/** Makes this device import a metric. The metric's `source` syncs; the link does not. */
export const healthLinkSchema = z.object({
  /** The metric's id. */
  id: idSchema,
  healthType: z.enum(HEALTH_TYPES),
  lastImportedAt: timestampSchema.nullable(),
  /** Null until an import finds data, so that access granted later still brings the history. */
  checkpoint: checkpointSchema.nullable(),
});

type Checkpoint = z.infer<typeof checkpointSchema>;
export type HealthLink = z.infer<typeof healthLinkSchema>;

export function findHealthType({
  source,
  sourceRef,
}: Metric): HealthType | undefined {
  return source === 'health'
    ? HEALTH_TYPES.find(healthType => healthType === sourceRef)
    : undefined;
}

function getTimeZoneStartDate(
  checkpoint: Checkpoint,
  timeZone: string,
): LocalDate | null {
  return checkpoint.timeZone === timeZone
    ? checkpoint.timeZoneStartDate
    : checkpoint.date;
}

/** The checkpoint to save after a complete import that starts at `now`. */
export function createNextCheckpoint(
  checkpoint: Checkpoint | null,
  now: Date,
  timeZone: string,
): Checkpoint {
  return {
    date: getZonedDate(now, timeZone),
    timeZone,
    timeZoneStartDate: checkpoint && getTimeZoneStartDate(checkpoint, timeZone),
  };
}

/** The first day of the import that leads from `checkpoint` to `nextCheckpoint`. */
export function getReadStartDate(
  { importStartDate }: Metric,
  checkpoint: Checkpoint | null,
  nextCheckpoint: Checkpoint,
): LocalDate {
  const { date: currentDate, timeZoneStartDate } = nextCheckpoint;
  if (!checkpoint) {
    return getLaterDate(
      shiftDate(currentDate, -FIRST_IMPORT_DAYS),
      importStartDate,
    );
  }
  // The checkpoint is in the future after a wrong clock is corrected.
  const lastDate =
    checkpoint.date < currentDate ? checkpoint.date : currentDate;
  const overlapStartDate = shiftDate(lastDate, -IMPORT_OVERLAP_DAYS);
  // Reading a day again with another zone's midnight would move values between days.
  return getLaterDate(
    getLaterDate(overlapStartDate, timeZoneStartDate),
    importStartDate,
  );
}

import { getWeekday, shiftDate, type LocalDate } from '@rangeline/core';

/** The length of time that one point of a chart stands for. */
export type Granularity = 'day' | 'week' | 'month' | 'year';

export const MAX_BUCKET_DAYS: Record<Granularity, number> = {
  day: 1,
  week: 7,
  month: 31,
  year: 366,
};

/** The first day of the bucket that contains `date`. Weeks start on Monday. */
export function getBucketStart(
  date: LocalDate,
  granularity: Granularity,
): LocalDate {
  switch (granularity) {
    case 'day':
      return date;
    case 'week': {
      const daysSinceMonday = (getWeekday(date) + 6) % 7;
      return shiftDate(date, -daysSinceMonday);
    }
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}

/** The last day of the bucket that contains `date`. */
export function getBucketEnd(
  date: LocalDate,
  granularity: Granularity,
): LocalDate {
  const dateInNextBucket = shiftDate(
    getBucketStart(date, granularity),
    MAX_BUCKET_DAYS[granularity],
  );
  return shiftDate(getBucketStart(dateInNextBucket, granularity), -1);
}

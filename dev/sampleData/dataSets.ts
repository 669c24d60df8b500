import { createEmptyRowSet, type RowSet } from '@rangeline/core';
import type { Platform } from '../../src/platform/Platform';
import { buildRows } from './buildRows';
import { generateRows } from './generateRows';
import { SAMPLE_SPECS } from './sampleSpecs';
import { STRESS_SPECS } from './stressSpecs';

export type DataSetName =
  'empty' | 'sample' | 'stress' | 'oneYear' | 'tenYears';

const GENERATED_METRIC_COUNT = 90;

/** Builds rows that end at the device's current time. */
export function buildDataSet(
  name: DataSetName,
  { clock, locale }: Pick<Platform, 'clock' | 'locale'>,
): RowSet {
  const endTime = {
    now: clock.getCurrentTime(),
    timeZone: locale.getSettings().timeZone,
  };
  const metricCount = GENERATED_METRIC_COUNT;
  switch (name) {
    case 'empty':
      return createEmptyRowSet();
    case 'sample':
      return buildRows(SAMPLE_SPECS, endTime);
    case 'stress':
      return buildRows(STRESS_SPECS, endTime);
    case 'oneYear':
      return generateRows({ ...endTime, metricCount, yearCount: 1 });
    case 'tenYears':
      return generateRows({ ...endTime, metricCount, yearCount: 10 });
  }
}

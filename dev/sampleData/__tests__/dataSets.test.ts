import { getEntryDate, rowSetSchema } from '@rangeline/core';
import { buildDataSet, generateRows, SAMPLE_IDS } from '..';
import { NOW } from '../../../test/builders';
import { createFakeClock } from '../../fakes/createFakeClock';
import { createFakeLocale } from '../../fakes/createFakeLocale';

const device = { clock: createFakeClock(NOW), locale: createFakeLocale() };

function listIds(rows) {
  return Object.values(rows).flatMap(tableRows => tableRows.map(row => row.id));
}

describe.each(['sample', 'stress', 'oneYear'])('the %s data set', name => {
  const rows = buildDataSet(name, device);

  it('passes the row schemas', () => {
    expect(rowSetSchema.safeParse(rows).error).toBeUndefined();
  });

  it('has unique ids', () => {
    const ids = listIds(rows);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

it('builds the same rows each time', () => {
  expect(buildDataSet('sample', device)).toEqual(
    buildDataSet('sample', device),
  );
});

it.each(['sample', 'stress'])(
  'has every id of SAMPLE_IDS in the %s data set',
  name => {
    expect(listIds(buildDataSet(name, device))).toEqual(
      expect.arrayContaining(Object.values(SAMPLE_IDS)),
    );
  },
);

it('records nothing in the future when it is built early in the day', () => {
  const clock = createFakeClock('2027-01-09T00:05:00.000Z');

  const { entries } = buildDataSet('sample', { ...device, clock });

  expect(
    entries
      .map(entry => entry.recordedAt)
      .sort()
      .at(-1),
  ).toBe('2027-01-09T00:05:00.000Z');
});

describe('generateRows', () => {
  const endTime = { now: new Date(NOW), timeZone: 'Pacific/Honolulu' };

  it('generates 12 metrics × 2 years as 8,760 entries in 2 dashboards', () => {
    const rows = generateRows({ ...endTime, metricCount: 12, yearCount: 2 });

    expect(rows.dashboards).toHaveLength(2);
    expect(rows.entries).toHaveLength(8760);
  });

  it('generates one entry for each day through the local date', () => {
    const rows = generateRows({ ...endTime, metricCount: 1, yearCount: 1 });

    const dates = rows.entries.map(getEntryDate);
    expect(new Set(dates).size).toBe(365);
    expect([dates.at(-1), dates[0]]).toEqual(['2026-01-09', '2027-01-08']);
  });
});

import type { Entry } from '@rangeline/core';
import {
  buildDailyEntries,
  buildDashboard,
  buildEntry,
  buildMetric,
} from '../../../test/builders';
import {
  createBackupFixture,
  exportText,
  launchServices,
} from '../../../test/fixtures/createBackupFixture';
import { createTestPlatform } from '../../../test/createTestPlatform';

async function exportLines(entries: Entry[]) {
  const text = await exportText(createBackupFixture({ entries }), 'csv');
  return text.split('\r\n');
}

it('starts with a byte-order mark and the headings', async () => {
  const [headings] = await exportLines([]);

  expect(headings).toBe(
    '\uFEFFDashboard,Metric,Unit,Date,Time,Value,Note,Source,UTC offset (hours)',
  );
});

it('writes one line for each value, oldest first', async () => {
  const [, ...lines] = await exportLines(buildDailyEntries([75, 74.25]));

  expect(lines).toEqual([
    'Fitness,Weight,kg,2027-01-08,07:30,75,,Manual,0',
    'Fitness,Weight,kg,2027-01-09,07:30,74.25,,Manual,0',
  ]);
});

it('writes the date and time where the value was recorded', async () => {
  const [, line] = await exportLines([
    buildEntry({
      recordedAt: '2026-06-09T19:00:00.000Z',
      utcOffsetMinutes: 330,
    }),
  ]);

  expect(line).toBe('Fitness,Weight,kg,2026-06-10,00:30,74.2,,Manual,5.5');
});

it('writes a decimal point and quotes a comma in es-ES', async () => {
  const device = launchServices(
    createTestPlatform({
      locale: { languageTag: 'es-ES', decimalSeparator: ',' },
    }),
  );
  device.tracker.storeRows({
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
    entries: [buildEntry({ value: 1.25, note: 'a, b' })],
  });

  expect(await exportText(device, 'csv')).toContain(',1.25,"a, b",');
});

it('keeps −3 a number', async () => {
  const [, line] = await exportLines([buildEntry({ value: -3 })]);

  expect(line).toContain(',07:30,-3,');
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+49 30', `"'+49 30"`],
  ['-3', `"'-3"`],
  ['@home', `"'@home"`],
  ['=1+1\nsecond line', '"\'=1+1\nsecond line"'],
  ['007', `"'007"`],
  ['1/2', `"'1/2"`],
  ['a;b', '"a;b"'],
  ['the "long" run', '"the ""long"" run"'],
  ['5 km, Café', '"5 km, Café"'],
])('keeps the note %j as text', async (note, expectedCell) => {
  const [, line] = await exportLines([buildEntry({ value: 1, note })]);

  expect(line).toContain(`,1,${expectedCell},Manual`);
});

it('keeps names and units as text', async () => {
  const device = createBackupFixture({
    dashboards: [buildDashboard({ name: '=A1' })],
    metrics: [buildMetric({ name: '@work', unit: '+/-' })],
    entries: [buildEntry()],
  });

  expect(await exportText(device, 'csv')).toContain(
    `\r\n"'=A1","'@work","'+/-",`,
  );
});

it('writes 5,500 values as 5,500 lines', async () => {
  const [, ...lines] = await exportLines(
    buildDailyEntries(Array(5500).fill(1)),
  );

  expect(lines).toHaveLength(5500);
});

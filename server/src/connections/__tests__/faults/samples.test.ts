import { getEntryDate } from '@rangeline/core';
import { buildSample, HOUR_MS, it, respondWithStatus } from '../support';

it('fault 19: imports a sample that appears five days late', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  await client.runJob();
  provider.samples.setSamples('weight', [
    buildSample({ value: 160, recordedAt: '2026-06-10T07:00:00Z' }),
  ]);
  server.clock.advanceBy(HOUR_MS);

  await client.runJob();

  expect(await client.pullValues()).toEqual([160]);
});

it.for([
  { timeZone: 'Pacific/Pago_Pago', date: '2026-06-15', utcOffsetMinutes: -660 },
  { timeZone: 'Pacific/Kiritimati', date: '2026-06-16', utcOffsetMinutes: 840 },
])(
  'fault 21: puts a date-only sample on $date in $timeZone',
  async ({ timeZone, date, utcOffsetMinutes }, { createClient, provider }) => {
    provider.samples.setSamples('weight', [buildSample({ recordedAt: date })]);
    const client = await createClient({ timeZone });
    await client.connectProvider();
    await client.linkMetric();

    await client.runJob();

    const [entry] = await client.pullEntries();
    expect(getEntryDate(entry)).toBe(date);
    expect(entry.utcOffsetMinutes).toBe(utcOffsetMinutes);
  },
);

it.for([
  { name: 'a null value', fields: { value: null } },
  { name: 'an empty string as its value', fields: { value: '' } },
  { name: 'a value of 1e15', fields: { value: 1e15 } },
  { name: 'the date February 30', fields: { recordedAt: '2026-02-30' } },
  {
    name: 'a time without an offset',
    fields: { recordedAt: '2026-06-15T07:00:00' },
  },
  { name: 'a date in 2099', fields: { recordedAt: '2099-01-01T00:00:00Z' } },
  { name: 'no id', fields: { externalId: undefined } },
  { name: 'NUL in its id', fields: { externalId: 'a\0b' } },
  { name: 'a lone surrogate in its id', fields: { externalId: 'a\ud800' } },
])(
  'fault 24: skips and counts a sample with $name',
  async ({ fields }, { client, provider }) => {
    const samples = [
      { ...buildSample(), ...fields },
      buildSample({ externalId: 'valid', value: 161 }),
    ];
    provider.injectFault('samples', respondWithStatus(200, { samples }));
    await client.linkMetric();

    await client.runJob();

    expect(await client.pullValues()).toEqual([161]);
    expect(await client.listRuns()).toMatchObject([
      { outcome: 'succeeded', addedCount: 1, skippedCount: 1 },
    ]);
  },
);

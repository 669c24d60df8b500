import fc from 'fast-check';
import { buildEntry, buildHistory } from '../../../../test/builders';
import { aggregateByDay, selectPeriod } from '../aggregation';
import { calculateSum } from '../arithmetic';

describe('aggregateByDay', () => {
  it.each([
    ['last', 2],
    ['sum', 12],
    ['avg', 4],
  ])('combines 6, 4 and then 2 with "%s" into %d', (aggregation, expected) => {
    const entries = [
      buildEntry({ value: 4, recordedAt: '2026-06-10T12:00:00.000Z' }),
      buildEntry({ value: 2, recordedAt: '2026-06-10T18:00:00.000Z' }),
      buildEntry({ value: 6, recordedAt: '2026-06-10T08:00:00.000Z' }),
    ];

    expect(aggregateByDay(entries, aggregation)).toEqual([
      { date: '2026-06-10', value: expected },
    ]);
  });

  it('gives a day without entries no value', () => {
    const entries = [
      buildEntry({ value: 4, recordedAt: '2026-06-08T12:00:00.000Z' }),
      buildEntry({ value: 10, recordedAt: '2026-06-10T12:00:00.000Z' }),
    ];

    expect(aggregateByDay(entries, 'sum')).toEqual([
      { date: '2026-06-10', value: 10 },
      { date: '2026-06-08', value: 4 },
    ]);
  });

  it('takes the day from the offset of the entry', () => {
    const entry = buildEntry({
      recordedAt: '2026-06-09T22:30:00.000Z',
      utcOffsetMinutes: 120,
    });

    expect(aggregateByDay([entry], 'last')[0].date).toBe('2026-06-10');
  });

  it.each([
    [[0.1, 0.2], 0.3],
    [[61.7000007629395], 61.7],
    [[-0.00001], 0],
  ])('removes floating-point noise from the sum of %j', (values, expected) => {
    const entries = values.map(value => buildEntry({ value }));

    expect(aggregateByDay(entries, 'sum')[0].value).toBe(expected);
  });
});

describe('aggregateByDay properties', () => {
  const parameters = { seed: 20270109 };
  const entriesArbitrary = fc.array(
    fc
      .record({
        value: fc.integer({ min: -1000, max: 1000 }),
        recordedAt: fc
          .nat(100)
          .map(hour => new Date(Date.UTC(2026, 2, 28, hour)).toISOString()),
        utcOffsetMinutes: fc.constantFrom(-660, 0, 330, 840),
      })
      .map(buildEntry),
    { size: 'medium' },
  );
  const aggregationArbitrary = fc.constantFrom('last', 'sum', 'avg');

  it('does not depend on the order of the entries', () => {
    const property = fc.property(
      entriesArbitrary,
      aggregationArbitrary,
      (entries, aggregation) => {
        expect(aggregateByDay(entries.toReversed(), aggregation)).toEqual(
          aggregateByDay(entries, aggregation),
        );
      },
    );

    fc.assert(property, parameters);
  });

  it('counts every entry in exactly one daily sum', () => {
    const property = fc.property(entriesArbitrary, entries => {
      const dailySums = aggregateByDay(entries, 'sum').map(
        ({ value }) => value,
      );

      expect(calculateSum(dailySums)).toBe(
        calculateSum(entries.map(({ value }) => value)),
      );
    });

    fc.assert(property, parameters);
  });

  it('returns each date once, newest first', () => {
    const property = fc.property(entriesArbitrary, entries => {
      const dates = aggregateByDay(entries, 'last').map(({ date }) => date);

      expect(dates).toEqual([...new Set(dates)].sort().reverse());
    });

    fc.assert(property, parameters);
  });
});

describe('selectPeriod', () => {
  it('includes both ends of the period', () => {
    const history = buildHistory([1, 2, 3, 4], '2026-06-04');

    expect(selectPeriod(history, '2026-06-02', '2026-06-03')).toEqual([
      { date: '2026-06-03', value: 3 },
      { date: '2026-06-02', value: 2 },
    ]);
  });
});

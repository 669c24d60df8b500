import {
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import {
  dashboardSchema,
  entrySchema,
  formatValidationError,
  metricSchema,
  milestoneSchema,
} from '..';

function getErrorMessage(schema, row) {
  return formatValidationError(schema.safeParse(row).error);
}

describe('dashboardSchema', () => {
  it('trims the name', () => {
    expect(
      dashboardSchema.parse(buildDashboard({ name: ' Fitness ' })).name,
    ).toBe('Fitness');
  });

  it.each([
    [{ name: '   ' }, /^name: .*1/],
    [{ name: 'x'.repeat(41) }, /^name: .*40/],
  ])('rejects %j', (overrides, expected) => {
    expect(getErrorMessage(dashboardSchema, buildDashboard(overrides))).toMatch(
      expected,
    );
  });
});

describe('metricSchema', () => {
  it.each([
    [{ name: 'x'.repeat(61) }, /^name: .*60/],
    [{ unit: 'x'.repeat(21) }, /^unit: .*20/],
    [{ decimals: 5 }, /^decimals: .*4/],
    [
      { rangeMin: 80, rangeMax: 75 },
      'rangeMin (80) must not exceed rangeMax (75)',
    ],
  ])('rejects %j', (overrides, expected) => {
    expect(getErrorMessage(metricSchema, buildMetric(overrides))).toMatch(
      expected,
    );
  });
});

describe('entrySchema', () => {
  it('normalizes a timestamp with an offset to UTC', () => {
    const entry = entrySchema.parse(
      buildEntry({ recordedAt: '2026-03-20T18:00:00+01:00' }),
    );

    expect(entry.recordedAt).toBe('2026-03-20T17:00:00.000Z');
  });

  it.each([undefined, null])(
    'reads optional fields that are %s as their defaults',
    missingValue => {
      const entry = entrySchema.parse(
        buildEntry({ note: missingValue, isUserEdited: missingValue }),
      );

      expect(entry).toMatchObject({ note: null, isUserEdited: false });
    },
  );

  it.each([
    ['a value of 1e15', { value: 1e15 }, /^value: .*1000000000000000/],
    ['an infinite value', { value: Infinity }, /^value: /],
    ['a note of 501 characters', { note: 'x'.repeat(501) }, /^note: .*500/],
    ['a note with NUL', { note: 'a\0b' }, /^note: .*NUL/],
    [
      'the year 1899',
      { recordedAt: '1899-12-31T00:00:00Z' },
      /^recordedAt: .*1900/,
    ],
    ['February 30', { recordedAt: '2026-02-30T00:00:00Z' }, /^recordedAt: /],
    ['a timestamp in words', { recordedAt: 'yesterday' }, /^recordedAt: /],
  ])('rejects %s', (_description, overrides, expected) => {
    expect(getErrorMessage(entrySchema, buildEntry(overrides))).toMatch(
      expected,
    );
  });
});

describe('milestoneSchema', () => {
  it.each([
    [
      { startDate: '2027-01-09', targetDate: '2027-01-09' },
      'targetDate must be after startDate',
    ],
    [
      { startValue: 70, targetValue: 70 },
      'targetValue must differ from startValue',
    ],
  ])('rejects %j', (overrides, expected) => {
    expect(getErrorMessage(milestoneSchema, buildMilestone(overrides))).toMatch(
      expected,
    );
  });
});

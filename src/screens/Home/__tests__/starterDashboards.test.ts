import {
  GERMAN_LOCALE,
  US_LOCALE,
} from '../../../../dev/fakes/createFakeLocale';
import { createI18n } from '../../../i18n/createI18n';
import { listStarterDashboards } from '../starterDashboards';

it('uses pounds and miles in the United States', () => {
  const [fitness] = listStarterDashboards(createI18n('en').t, US_LOCALE);

  expect(fitness.metrics).toMatchObject([
    { name: 'Weight', unit: 'lb' },
    { name: 'Steps' },
    { name: 'Sleep' },
    { name: 'Running', unit: 'mi' },
  ]);
});

it('uses German names and metric units in Germany', () => {
  const [fitness] = listStarterDashboards(createI18n('de').t, GERMAN_LOCALE);

  expect(fitness.metrics).toMatchObject([
    { name: 'Gewicht', unit: 'kg' },
    { name: 'Schritte' },
    { name: 'Schlaf' },
    { name: 'Laufen', unit: 'km' },
  ]);
});

it.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['en-GB', 'GBP', '£'],
  ['de-CH', 'CHF', 'CHF'],
  ['sv-SE', 'SEK', 'kr'],
])(
  'counts money in %s with the currency %s as %s',
  (languageTag, currencyCode, expectedUnit) => {
    const [, money] = listStarterDashboards(createI18n('en').t, {
      ...US_LOCALE,
      languageTag,
      currencyCode,
    });

    expect(money.metrics[0].unit).toBe(expectedUnit);
  },
);

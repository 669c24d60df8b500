import type { TFunction } from 'i18next';
import type { LocaleSettings } from '../../platform/locale/DeviceLocale';
import type { DashboardInput, MetricInput } from '../../store/tracker';

type StarterMetric = Pick<MetricInput, 'name'> & Partial<MetricInput>;

export interface StarterDashboard {
  dashboard: DashboardInput;
  /** The fields that differ from `METRIC_DEFAULTS`. */
  metrics: StarterMetric[];
}

// Hermes on iOS has no `formatToParts`, so the symbol is what remains without the number.
function getCurrencySymbol({
  languageTag,
  currencyCode,
}: LocaleSettings): string {
  const amountText = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(0);
  return amountText
    .replace(new Intl.NumberFormat(languageTag).format(0), '')
    .trim();
}

function buildFitnessStarter(
  t: TFunction,
  { usesMetricSystem }: LocaleSettings,
): StarterDashboard {
  return {
    dashboard: {
      name: t('dashboards.starters.fitness'),
      color: 'blue',
      symbol: 'person-running',
    },
    metrics: [
      {
        name: t('dashboards.starters.weight'),
        unit: usesMetricSystem ? 'kg' : 'lb',
        higherIsBetter: false,
      },
      {
        name: t('dashboards.starters.steps'),
        decimals: 0,
        aggregation: 'sum',
        rangeMin: 8000,
      },
      {
        name: t('dashboards.starters.sleep'),
        unit: 'h',
        aggregation: 'sum',
        rangeMin: 7,
        rangeMax: 9,
      },
      {
        name: t('dashboards.starters.running'),
        unit: usesMetricSystem ? 'km' : 'mi',
        aggregation: 'sum',
      },
    ],
  };
}

function buildMoneyStarter(
  t: TFunction,
  localeSettings: LocaleSettings,
): StarterDashboard {
  const unit = getCurrencySymbol(localeSettings);
  return {
    dashboard: {
      name: t('dashboards.starters.money'),
      color: 'purple',
      symbol: 'piggy-bank',
    },
    metrics: [
      { name: t('dashboards.starters.savings'), unit, decimals: 0 },
      {
        name: t('dashboards.starters.spending'),
        unit,
        decimals: 0,
        aggregation: 'sum',
        higherIsBetter: false,
      },
      {
        name: t('dashboards.starters.debt'),
        unit,
        decimals: 0,
        higherIsBetter: false,
      },
    ],
  };
}

function buildHomeStarter(
  t: TFunction,
  { usesMetricSystem }: LocaleSettings,
): StarterDashboard {
  return {
    dashboard: {
      name: t('dashboards.starters.home'),
      color: 'orange',
      symbol: 'house',
    },
    metrics: [
      {
        name: t('dashboards.starters.power'),
        unit: 'kWh',
        aggregation: 'sum',
        higherIsBetter: false,
      },
      {
        name: t('dashboards.starters.humidity'),
        unit: '%',
        decimals: 0,
        aggregation: 'avg',
        rangeMin: 40,
        rangeMax: 60,
        higherIsBetter: false,
      },
      {
        name: t('dashboards.starters.water'),
        unit: usesMetricSystem ? 'L' : 'gal',
        decimals: 0,
        aggregation: 'sum',
        higherIsBetter: false,
      },
    ],
  };
}

function buildLearningStarter(t: TFunction): StarterDashboard {
  return {
    dashboard: {
      name: t('dashboards.starters.learning'),
      color: 'teal',
      symbol: 'book-open',
    },
    metrics: [
      {
        name: t('dashboards.starters.studyTime'),
        unit: 'min',
        decimals: 0,
        aggregation: 'sum',
        rangeMin: 30,
      },
      {
        name: t('dashboards.starters.reading'),
        unit: t('dashboards.starters.pages'),
        decimals: 0,
        aggregation: 'sum',
      },
      {
        name: t('dashboards.starters.newWords'),
        decimals: 0,
        aggregation: 'sum',
      },
    ],
  };
}

/** The ideas of the empty state, in the app's language and the region's units and currency. */
export function listStarterDashboards(
  t: TFunction,
  localeSettings: LocaleSettings,
): StarterDashboard[] {
  return [
    buildFitnessStarter(t, localeSettings),
    buildMoneyStarter(t, localeSettings),
    buildHomeStarter(t, localeSettings),
    buildLearningStarter(t),
  ];
}

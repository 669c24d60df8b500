import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HEALTH_TYPES,
  SAMPLE_UNITS,
  type HealthType,
} from '../platform/health/HealthStore';
import { useServices } from '../services/ServicesContext';
import type { Source } from '../sources/Source';
import { useTrackerState } from '../store/hooks';
import { findHealthType } from './healthLink';
import { useHealthImportState } from './hooks';
import { useHealthAction } from './useHealthAction';

type TypeDefaults = Pick<
  Source,
  'icon' | 'color' | 'aggregation' | 'decimals' | 'higherIsBetter'
>;

const DAILY_TOTAL = {
  aggregation: 'sum',
  decimals: 0,
  higherIsBetter: true,
} as const;

const TYPE_DEFAULTS: Record<HealthType, TypeDefaults> = {
  steps: { ...DAILY_TOTAL, icon: 'shoe-prints', color: 'blue' },
  weight: {
    icon: 'weight-scale',
    color: 'teal',
    aggregation: 'last',
    decimals: 1,
    higherIsBetter: false,
  },
  restingHeartRate: {
    icon: 'heart',
    color: 'pink',
    aggregation: 'avg',
    decimals: 0,
    higherIsBetter: false,
  },
  sleep: { ...DAILY_TOTAL, icon: 'moon', color: 'indigo', decimals: 1 },
  activeCalories: { ...DAILY_TOTAL, icon: 'fire', color: 'orange' },
  workouts: { ...DAILY_TOTAL, icon: 'dumbbell', color: 'lime' },
};

/** A linked metric's unit comes first, so that its link stays valid when the language changes. */
function useStepsUnit(): string {
  const { t } = useTranslation();
  const linkedUnit = useTrackerState(
    ({ trackedMetrics }) =>
      trackedMetrics.find(({ metric }) => findHealthType(metric) === 'steps')
        ?.metric.unit,
  );
  return linkedUnit ?? t('health.stepsUnit');
}

/** One source for each health type. */
export function useHealthSources(): Source[] {
  const { t } = useTranslation();
  const { healthImport } = useServices();
  const runAction = useHealthAction();
  const stepsUnit = useStepsUnit();
  const isLinkable = useHealthImportState(
    state => state.availability === 'available',
  );
  return useMemo(
    () =>
      HEALTH_TYPES.map<Source>(healthType => ({
        ...TYPE_DEFAULTS[healthType],
        kind: 'health',
        sourceRef: healthType,
        name: t(`health.types.${healthType}`),
        hint: t(`health.typeHints.${healthType}`),
        originName: t('sources.origins.health'),
        unit: healthType === 'steps' ? stepsUnit : SAMPLE_UNITS[healthType],
        isLinkable,
        startImport: metricId =>
          runAction(() => healthImport.linkMetric(metricId)),
      })),
    [t, stepsUnit, isLinkable, runAction, healthImport],
  );
}

import { calculateAverage } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeading, Text } from '../../components/ui';
import type { Formatter } from '../../format/createFormatter';
import { useHealthImportState, useHealthStoreName } from '../../health/hooks';
import type { LinkStatus } from '../../health/linkRegistry';
import { useServices } from '../../services/ServicesContext';
import { useCurrentTime, useFormatter } from '../../store/hooks';

function describeStatuses(
  statuses: LinkStatus[],
  now: Date,
  { t, formatTimeAgo }: Formatter,
): string {
  if (statuses.length === 0) {
    return t('health.summary.notLinked');
  }
  const fractions = statuses
    .filter(({ state }) => state === 'importing')
    .map(status => status.progressFraction);
  if (fractions.length > 0) {
    const percent = Math.round(calculateAverage(fractions) * 100);
    return t('health.summary.importing', { percent });
  }
  const lastImportedAt = statuses
    .flatMap(status => status.lastImportedAt ?? [])
    .sort()
    .at(-1);
  return lastImportedAt
    ? t('health.summary.imported', { time: formatTimeAgo(lastImportedAt, now) })
    : t('health.summary.neverImported');
}

function ImportNowButton(): ReactElement {
  const { t } = useTranslation();
  const { healthImport } = useServices();
  const [isRunning, setIsRunning] = useState(false);

  async function importAll(): Promise<void> {
    setIsRunning(true);
    await healthImport.importAll();
    setIsRunning(false);
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon="arrows-rotate"
      label={t('health.actions.importNow')}
      isLoading={isRunning}
      onPress={importAll}
    />
  );
}

export function StoreCard(): ReactElement {
  const formatter = useFormatter();
  const now = useCurrentTime();
  const storeName = useHealthStoreName();
  const statuses = useHealthImportState(state => [
    ...state.statusesByMetricId.values(),
  ]);
  return (
    <Card tint="red">
      <CardHeading
        icon="heart-pulse"
        color="red"
        title={storeName}
        subtitle={describeStatuses(statuses, now, formatter)}
      />
      {statuses.length > 0 ? (
        <ImportNowButton />
      ) : (
        <Text variant="label" weight="regular">
          {formatter.t('health.intro')}
        </Text>
      )}
    </Card>
  );
}

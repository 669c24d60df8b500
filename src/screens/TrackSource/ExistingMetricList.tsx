import type { Metric } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form';
import {
  Button,
  ListCard,
  ListRow,
  resolveIconName,
} from '../../components/ui';
import { findCompatibleUnit, type Source } from '../../sources';
import { useTrackedMetrics } from '../../store/hooks';
import { resolvePaletteColor } from '../../theme';

/** A metric that another source of the same kind fills measures something else. */
function isLikelyTarget(metric: Metric, source: Source): boolean {
  const hasSameName = metric.name.toLowerCase() === source.name.toLowerCase();
  const hasCompatibleUnit =
    findCompatibleUnit(source.unit, metric.unit) !== undefined;
  return hasSameName || (hasCompatibleUnit && metric.source !== source.kind);
}

interface ExistingMetricListProps {
  source: Source;
  onSelect: (metricId: string) => void;
}

export function ExistingMetricList({
  source,
  onSelect,
}: ExistingMetricListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const trackedMetrics = useTrackedMetrics();
  const listedMetrics = trackedMetrics.filter(
    ({ metric }) => isExpanded || isLikelyTarget(metric, source),
  );
  return (
    <>
      {listedMetrics.length > 0 && (
        <Field label={t('sources.track.existingMetrics')}>
          <ListCard>
            {listedMetrics.map(({ metric, dashboard }) => (
              <ListRow
                key={metric.id}
                icon={resolveIconName(dashboard.symbol)}
                iconColor={resolvePaletteColor(dashboard.color)}
                title={metric.name}
                subtitle={dashboard.name}
                detail={metric.unit}
                onPress={() => onSelect(metric.id)}
              />
            ))}
          </ListCard>
        </Field>
      )}
      {listedMetrics.length < trackedMetrics.length && (
        <Button
          variant="link"
          label={t('sources.track.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

import { getCompatibleUnits } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReading } from '../components/metric/useReading';
import { ValueText } from '../components/metric/ValueText';
import { ListRow } from '../components/ui';
import type { TrackedMetric } from '../store/tracker';
import { ActionRow, type RowIconProps } from './ActionRow';
import type { Source } from './Source';
import { useLinkedMetrics } from './useLinkedMetrics';
import { useTrackSource } from './useTrackSource';

interface SourceRowProps {
  source: Source;
  /** For sources with different icons; a service's streams share one. */
  hasIcon?: boolean;
}

function getIconProps({ source, hasIcon }: SourceRowProps): RowIconProps {
  return hasIcon ? { icon: source.icon, iconColor: source.color } : {};
}

export function LinkedMetricRow({
  source,
  hasIcon,
  trackedMetric,
}: SourceRowProps & { trackedMetric: TrackedMetric }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { metric, dashboard } = trackedMetric;
  const { valueText } = useReading(trackedMetric);
  const subtitle = t(
    metric.unit === source.unit ? 'sources.linked' : 'sources.linkedConverted',
    {
      dashboard: dashboard.name,
      metric: metric.name,
      sourceUnit: source.unit,
      unit: metric.unit,
    },
  );
  return (
    <ListRow
      {...getIconProps({ source, hasIcon })}
      title={source.name}
      subtitle={subtitle}
      maxSubtitleLines={2}
      accessory={
        <ValueText valueText={valueText} unit={metric.unit} maxLength={10} />
      }
      onPress={() =>
        navigation.navigate('MetricDetail', { metricId: metric.id })
      }
    />
  );
}

function UntrackedRow({ source, hasIcon }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const trackSource = useTrackSource();
  if (!source.isLinkable) {
    const units = getCompatibleUnits(source.unit).join(', ');
    return <ListRow title={source.name} detail={units} />;
  }
  return (
    <ActionRow
      {...getIconProps({ source, hasIcon })}
      title={source.name}
      subtitle={source.hint ?? t('sources.notTracked')}
      spokenLabel={t('sources.track.title', { name: source.name })}
      actionLabel={t('sources.track.action')}
      onPress={() => trackSource(source)}
    />
  );
}

/** The metrics that are linked to `source`, or the offer to track it. */
export function SourceRow({ source, hasIcon }: SourceRowProps): ReactElement {
  const linkedMetrics = useLinkedMetrics(source);
  if (linkedMetrics.length === 0) {
    return <UntrackedRow source={source} hasIcon={hasIcon} />;
  }
  return (
    <>
      {linkedMetrics.map(trackedMetric => (
        <LinkedMetricRow
          key={trackedMetric.metric.id}
          source={source}
          hasIcon={hasIcon}
          trackedMetric={trackedMetric}
        />
      ))}
    </>
  );
}

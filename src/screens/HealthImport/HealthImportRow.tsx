import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge, ListRow } from '../../components/ui';
import { describeLink } from '../../health/describeLink';
import { useHealthImportState, useHealthMetrics } from '../../health/hooks';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';

export function HealthImportRow(): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { kind } = useServices().platform.health;
  const metrics = useHealthMetrics();
  const hasProblem = useHealthImportState(state =>
    metrics
      .map(metric => describeLink(metric, state, kind, formatter)?.tone)
      .some(tone => tone === 'warning' || tone === 'danger'),
  );
  const { t } = formatter;
  const count = metrics.length;
  return (
    <ListRow
      title={t('health.title')}
      icon="heart-pulse"
      iconColor="red"
      detail={
        count > 0 && !hasProblem
          ? t('health.linkedCount', { count })
          : undefined
      }
      accessory={
        hasProblem && <Badge label={t('health.problem')} tone="warning" />
      }
      onPress={() => navigation.navigate('HealthImport')}
    />
  );
}

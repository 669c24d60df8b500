import type { Insight } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useFormatter } from '../../store/hooks';
import { ListRow } from '../ui';
import { describeInsight } from './describeInsight';

interface InsightRowProps {
  insight: Insight;
  hasMetricName?: boolean;
  onPress?: () => void;
}

export function InsightRow({
  insight,
  hasMetricName = false,
  onPress,
}: InsightRowProps): ReactElement {
  const { icon, color, namedText, unnamedText } = describeInsight(
    insight,
    useFormatter(),
  );
  return (
    <ListRow
      {...(hasMetricName ? namedText : unnamedText)}
      icon={icon}
      iconColor={color}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

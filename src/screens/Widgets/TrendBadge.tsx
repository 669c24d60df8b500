import type { ReactElement } from 'react';
import { ChangeBadge } from '../../components/metric/ChangeBadge';
import type { WidgetTrend } from '../../widgets/WidgetSnapshot';

export function TrendBadge({ trend }: { trend: WidgetTrend }): ReactElement {
  return <ChangeBadge change={{ ...trend, spokenLabel: trend.text }} />;
}

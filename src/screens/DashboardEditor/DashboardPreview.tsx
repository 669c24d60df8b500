import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DashboardSummary } from '../../components/dashboard';
import { Card } from '../../components/ui';
import { useTrackerState } from '../../store/hooks';
import { selectDashboardMetrics } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';
import type { DashboardFieldProps } from './useDashboardForm';

export function DashboardPreview({
  control,
  dashboardId,
}: DashboardFieldProps & { dashboardId?: string }): ReactElement {
  const { t } = useTranslation();
  const [typedName, color, symbol] = useWatch({
    control,
    name: ['name', 'color', 'symbol'],
  });
  const name = typedName.trim() || t('dashboards.editor.unnamed');
  const trackedMetrics = useTrackerState(state =>
    dashboardId ? selectDashboardMetrics(state, dashboardId) : [],
  );
  return (
    <Card
      accessible
      role="img"
      aria-label={t('dashboards.editor.preview', { name })}
      tint={resolvePaletteColor(color)}
    >
      <DashboardSummary
        dashboard={{ name, color, symbol }}
        trackedMetrics={trackedMetrics}
      />
    </Card>
  );
}

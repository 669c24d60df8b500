import type { Dashboard } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay';
import { IconButton } from '../../components/ui';
import { useDashboardMetrics } from '../../store/hooks';

interface DeleteDashboardButtonProps {
  dashboard: Dashboard;
  /** Called after the user has confirmed. */
  onDelete: (dashboardId: string) => void;
}

export function DeleteDashboardButton({
  dashboard,
  onDelete,
}: DeleteDashboardButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const metricCount = useDashboardMetrics(dashboard.id).length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dashboards.deletion.title', { name: dashboard.name }),
      message:
        metricCount === 0
          ? t('dashboards.deletion.emptyMessage')
          : t('dashboards.deletion.message', { count: metricCount }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      onDelete(dashboard.id);
    }
  }

  return (
    <IconButton
      icon="trash-can"
      label={t('dashboards.deletion.action')}
      onPress={confirmDeletion}
    />
  );
}

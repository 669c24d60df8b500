import type { Dashboard } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Button, Card } from '../../components/ui';
import { ColorField } from './ColorField';
import { DashboardPreview } from './DashboardPreview';
import { DeleteDashboardButton } from './DeleteDashboardButton';
import { NameField } from './NameField';
import { PositionField } from './PositionField';
import { SymbolField } from './SymbolField';
import { useDashboardForm } from './useDashboardForm';

export function DashboardForm({
  dashboard,
}: {
  dashboard?: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const { control, positionCount, saveDashboard, deleteDashboard } =
    useDashboardForm(dashboard);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(
            dashboard ? 'dashboards.editDashboard' : 'dashboards.newDashboard',
          )}
          action={
            dashboard && (
              <DeleteDashboardButton
                dashboard={dashboard}
                onDelete={deleteDashboard}
              />
            )
          }
        />
      }
      footer={<Button label={t('common.save')} onPress={saveDashboard} />}
    >
      <DashboardPreview control={control} dashboardId={dashboard?.id} />
      <Card>
        <NameField control={control} autoFocus={!dashboard} />
        <ColorField control={control} />
        <SymbolField control={control} />
        <PositionField control={control} positionCount={positionCount} />
      </Card>
    </ScrollScreen>
  );
}

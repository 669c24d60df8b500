import { MAX_DASHBOARD_NAME_LENGTH } from '@rangeline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, TextField } from '../../components/form';
import { OptionDialog, type Option } from '../../components/overlay';
import { Card, resolveIconName } from '../../components/ui';
import { useDashboards } from '../../store/hooks';
import { resolvePaletteColor } from '../../theme';
import { NEW_DASHBOARD_ID } from './metricForm';
import type { MetricEditor } from './useMetricEditor';

export function DashboardCard({
  editor: { form, values, updateValues },
}: {
  editor: MetricEditor;
}): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dashboardOptions = useDashboards().map(dashboard => ({
    value: dashboard.id,
    title: dashboard.name,
    icon: resolveIconName(dashboard.symbol),
    iconColor: resolvePaletteColor(dashboard.color),
  }));
  const newDashboardOption: Option<string> = {
    value: NEW_DASHBOARD_ID,
    title: t('metricEditor.dashboard.new'),
    icon: 'plus',
    iconColor: 'accent',
  };
  const selectedOption =
    dashboardOptions.find(option => option.value === values.dashboardId) ??
    newDashboardOption;

  // Sync can delete the selected dashboard, and a metric saved into it would be invisible.
  useEffect(() => {
    form.setValue('dashboardId', selectedOption.value);
  }, [form, selectedOption.value]);

  return (
    <Card>
      {dashboardOptions.length > 0 && (
        <PickerField
          label={t('metricEditor.dashboard.label')}
          valueText={selectedOption.title}
          icon={selectedOption.icon}
          iconColor={selectedOption.iconColor}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {selectedOption === newDashboardOption && (
        <TextField
          control={form.control}
          name="dashboardName"
          label={t('metricEditor.dashboard.newName')}
          maxLength={MAX_DASHBOARD_NAME_LENGTH}
        />
      )}
      {isDialogOpen && (
        <OptionDialog
          title={t('metricEditor.dashboard.label')}
          options={[...dashboardOptions, newDashboardOption]}
          selectedValue={selectedOption.value}
          onSelect={dashboardId => updateValues({ dashboardId })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

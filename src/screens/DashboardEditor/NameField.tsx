import { MAX_DASHBOARD_NAME_LENGTH } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { Text } from '../../components/ui';
import type { DashboardFieldProps } from './useDashboardForm';

export function NameField({
  control,
  autoFocus,
}: DashboardFieldProps & { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'name' }).trim();
  return (
    <TextField
      control={control}
      name="name"
      label={t('dashboards.editor.name')}
      placeholder={t('dashboards.editor.namePlaceholder')}
      autoFocus={autoFocus}
      enterKeyHint="done"
      accessory={
        <Text
          variant="caption"
          color={length > MAX_DASHBOARD_NAME_LENGTH ? 'danger' : 'textMuted'}
          aria-label={t('dashboards.editor.spokenLength', {
            length: String(length),
            maximum: String(MAX_DASHBOARD_NAME_LENGTH),
          })}
        >
          {length}/{MAX_DASHBOARD_NAME_LENGTH}
        </Text>
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../store/hooks';
import { PreferenceRow } from './PreferenceRow';

const APPEARANCES = [
  { value: 'system', icon: 'circle-half-stroke', iconColor: 'slate' },
  { value: 'light', icon: 'sun', iconColor: 'orange' },
  { value: 'dark', icon: 'moon', iconColor: 'indigo' },
] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  return (
    <PreferenceRow
      title={t('settings.appearance')}
      icon="circle-half-stroke"
      iconColor="slate"
      options={APPEARANCES.map(option => ({
        ...option,
        title: t(`settings.appearances.${option.value}`),
      }))}
      value={usePreferences().appearance}
      onChange={appearance => preferences.updatePreferences({ appearance })}
    />
  );
}

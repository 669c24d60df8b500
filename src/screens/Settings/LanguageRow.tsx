import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../store/hooks';
import { PreferenceRow } from './PreferenceRow';

const LANGUAGES = ['system', 'en', 'de'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  return (
    <PreferenceRow
      title={t('settings.language')}
      icon="language"
      iconColor="blue"
      options={LANGUAGES.map(value => ({
        value,
        title: t(`settings.languages.${value}`),
      }))}
      value={usePreferences().language}
      onChange={language => preferences.updatePreferences({ language })}
    />
  );
}

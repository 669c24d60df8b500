import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage } from '../../components/ui';

export function NothingToExport(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="file-export"
      title={t('backup.export.empty.title')}
      message={t('backup.export.empty.message')}
    >
      <Button
        icon="plus"
        label={t('backup.export.empty.action')}
        onPress={() => navigation.navigate('DashboardEditor', {})}
      />
    </StateMessage>
  );
}

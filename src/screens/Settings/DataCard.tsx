import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/ui';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="file-export"
        iconColor="green"
        title={t('backup.export.title')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="clock-rotate-left"
        iconColor="sky"
        title={t('backup.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="trash-can"
        iconColor="danger"
        title={t('deletion.title')}
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </ListCard>
  );
}

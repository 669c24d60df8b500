import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui';

export function WidgetsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('widgets.title')}
      icon="table-cells-large"
      iconColor="orange"
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}

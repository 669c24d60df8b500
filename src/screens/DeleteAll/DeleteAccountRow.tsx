import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="user-xmark"
      iconColor="danger"
      title={t('deletion.accountTitle')}
      titleColor="danger"
      onPress={() => navigation.navigate('DeleteAll', { scope: 'account' })}
    />
  );
}

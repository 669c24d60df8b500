import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout';
import { IconButton } from '../../components/ui';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <IconButton
        icon="gear"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ScrollScreen>
  );
}

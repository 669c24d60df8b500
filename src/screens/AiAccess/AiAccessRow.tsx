import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTokenList } from '../../assistant/useTokenList';
import { PlusBadge } from '../../components/account/PlusBadge';
import { ListRow } from '../../components/ui';

export function AiAccessRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useTokenList().tokens?.length;
  return (
    <ListRow
      title={t('assistant.title')}
      icon="wand-magic-sparkles"
      iconColor="purple"
      detail={count ? t('assistant.tokenCount', { count }) : undefined}
      accessory={<PlusBadge />}
      onPress={() => navigation.navigate('AiAccess')}
    />
  );
}

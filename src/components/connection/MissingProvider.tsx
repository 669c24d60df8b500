import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviders } from '../../connections/hooks';
import { Button, StateMessage } from '../ui';
import { ProviderListFallback } from './ProviderListFallback';

/** The content of a screen whose provider is not in the list, or not yet. */
export function MissingProvider(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useProviders()) {
    return <ProviderListFallback />;
  }
  return (
    <StateMessage
      icon="link-slash"
      color="slate"
      title={t('connections.missing.title')}
      message={t('connections.missing.message')}
    >
      <Button label={t('common.close')} onPress={navigation.goBack} />
    </StateMessage>
  );
}

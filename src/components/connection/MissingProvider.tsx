import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';
import { ListFallback } from '../request';
import { Button, StateMessage } from '../ui';

/** The content of a screen whose provider is not in the list, or not yet. */
export function MissingProvider(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshProviders } = useServices().connections;
  const { providers, loadError } = useProviderList();
  if (!providers) {
    return <ListFallback loadError={loadError} onRetry={refreshProviders} />;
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFallback, useRequest } from '../../components/request';
import { Button, StateMessage } from '../../components/ui';
import { useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';

export function NoProvidersMessage(): ReactElement {
  const { t } = useTranslation();
  const { refreshProviders } = useServices().connections;
  const { isPending, runRequest } = useRequest();
  const { loadError } = useProviderList();
  if (loadError) {
    return <ListFallback loadError={loadError} onRetry={refreshProviders} />;
  }
  return (
    <StateMessage
      icon="link"
      color="teal"
      title={t('connections.empty.title')}
      message={t('connections.empty.message')}
    >
      <Button
        label={t('connections.empty.action')}
        isLoading={isPending}
        onPress={() => runRequest(refreshProviders)}
      />
    </StateMessage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviderList } from '../../connections/hooks';
import { ListSkeleton, StateMessage } from '../ui';
import { RefreshButton } from './RefreshButton';

/** Stands in for the provider list until it has loaded once. */
export function ProviderListFallback(): ReactElement {
  const { t } = useTranslation();
  const { loadError } = useProviderList();
  if (!loadError) {
    return <ListSkeleton rowCount={4} />;
  }
  return (
    <StateMessage
      icon={loadError === 'offline' ? 'wifi' : 'cloud-bolt'}
      color="warning"
      title={t(`connections.loadError.${loadError}.title`)}
      message={t(`connections.loadError.${loadError}.message`)}
    >
      <RefreshButton label={t('common.tryAgain')} />
    </StateMessage>
  );
}

import type { Provider } from '@rangeline/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton, MissingProvider } from '../../components/connection';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { ListBanners } from '../../components/request';
import { useProvider, useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { HowItWorks } from './HowItWorks';
import { RecentActivity } from './RecentActivity';
import { StatusCard } from './StatusCard';
import { StreamList } from './StreamList';

type ConnectionScreenProps = StaticScreenProps<{ providerId: string }>;

function ProviderDetails({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const { loadError } = useProviderList();
  const { connection } = provider;
  return (
    <>
      <ListBanners
        loadError={loadError}
        expiredMessage={t('connections.problems.paused')}
      />
      <StatusCard provider={provider} />
      <StreamList provider={provider} />
      {connection ? (
        <RecentActivity key={connection.id} connection={connection} />
      ) : (
        <HowItWorks provider={provider} />
      )}
    </>
  );
}

export function ConnectionScreen({
  route,
}: ConnectionScreenProps): ReactElement {
  const { refreshProviders } = useServices().connections;
  const refreshControl = useRefreshControl(refreshProviders);
  const provider = useProvider(route.params.providerId);
  return (
    <ScrollScreen
      header={<ScreenHeader title={provider?.name} />}
      footer={
        provider?.connection === null && <ConnectButton provider={provider} />
      }
      refreshControl={refreshControl}
    >
      {provider ? <ProviderDetails provider={provider} /> : <MissingProvider />}
    </ScrollScreen>
  );
}

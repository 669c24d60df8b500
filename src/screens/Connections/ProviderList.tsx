import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RequestFailure } from '../../api/requestFailure';
import { ListBanners } from '../../components/request';
import { SectionHeader, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { AvailableProviderCard } from './AvailableProviderCard';
import { ConnectionCard } from './ConnectionCard';
import { NoProvidersMessage } from './NoProvidersMessage';

interface ProviderListProps {
  providers: Provider[];
  loadError: RequestFailure | null;
  canDisconnect: boolean;
}

export function ProviderList({
  providers,
  loadError,
  canDisconnect,
}: ProviderListProps): ReactElement {
  const { t } = useTranslation();
  if (providers.length === 0) {
    return <NoProvidersMessage />;
  }

  const connectedProviders = providers.filter(({ connection }) => connection);
  const availableProviders = providers.filter(({ connection }) => !connection);
  return (
    <>
      <Text color="textMuted" style={styles.intro}>
        {t('connections.intro')}
      </Text>
      <ListBanners
        loadError={loadError}
        expiredMessage={t('connections.problems.paused')}
      />
      {connectedProviders.map(provider => (
        <ConnectionCard
          key={provider.id}
          provider={provider}
          canDisconnect={canDisconnect}
        />
      ))}
      {availableProviders.length > 0 && (
        <SectionHeader title={t('connections.available')} />
      )}
      {availableProviders.map(provider => (
        <AvailableProviderCard key={provider.id} provider={provider} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs },
});

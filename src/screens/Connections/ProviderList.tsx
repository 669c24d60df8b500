import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountBanners, RefreshButton } from '../../components/connection';
import { SectionHeader, StateMessage, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { AvailableProviderCard } from './AvailableProviderCard';
import { ConnectionCard } from './ConnectionCard';

interface ProviderListProps {
  providers: Provider[];
  canDisconnect: boolean;
}

export function ProviderList({
  providers,
  canDisconnect,
}: ProviderListProps): ReactElement {
  const { t } = useTranslation();
  if (providers.length === 0) {
    return (
      <StateMessage
        icon="link"
        color="teal"
        title={t('connections.empty.title')}
        message={t('connections.empty.message')}
      >
        <RefreshButton label={t('connections.empty.action')} />
      </StateMessage>
    );
  }

  const connectedProviders = providers.filter(({ connection }) => connection);
  const availableProviders = providers.filter(({ connection }) => !connection);
  return (
    <>
      <Text color="textMuted" style={styles.intro}>
        {t('connections.intro')}
      </Text>
      <AccountBanners />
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

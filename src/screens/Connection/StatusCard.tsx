import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ConnectButton,
  DisconnectButton,
  ProviderHeading,
} from '../../components/connection';
import { Banner, Card, ProgressBar } from '../../components/ui';
import { useConnectionDescription } from '../../connections/hooks';
import { spacing } from '../../theme';
import { SyncNowButton } from './SyncNowButton';

export function StatusCard({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const { name, color, connection } = provider;
  const { state, tone, icon, headline, summary, problem } =
    useConnectionDescription(provider);
  const canSync = state !== 'revoked' && state !== 'paused';
  return (
    <Card tint={color}>
      <ProviderHeading
        provider={provider}
        title={headline}
        subtitle={summary}
      />
      {connection?.importProgress && (
        <ProgressBar
          label={t('connections.progress.label')}
          fraction={connection.importProgress.fraction}
          color={color}
        />
      )}
      {problem && <Banner tone={tone} icon={icon} message={problem.message} />}
      {connection && (
        <View style={styles.buttons}>
          {problem?.repair === 'reconnect' && (
            <ConnectButton
              provider={provider}
              isCompact
              style={styles.button}
            />
          )}
          {canSync && (
            <SyncNowButton
              providerName={name}
              connection={connection}
              style={styles.button}
            />
          )}
          <DisconnectButton
            providerName={name}
            connection={connection}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});

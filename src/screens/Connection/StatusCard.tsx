import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConnectButton,
  DisconnectButton,
  ImportProgressBar,
  ProviderHeading,
} from '../../components/connection';
import { Banner, Card } from '../../components/ui';
import { useConnectionDescription } from '../../connections/hooks';
import { spacing } from '../../theme';
import { SyncNowButton } from './SyncNowButton';

export function StatusCard({ provider }: { provider: Provider }): ReactElement {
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
      {state === 'importing' && <ImportProgressBar provider={provider} />}
      {problem && <Banner tone={tone} icon={icon} message={problem.message} />}
      {connection && (
        <View style={styles.buttons}>
          {problem?.repair === 'reconnect' && (
            <ConnectButton
              provider={provider}
              isCompact
              style={canSync ? styles.wideButton : styles.button}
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
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
  wideButton: { width: '100%' },
});

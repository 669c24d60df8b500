import type { Provider } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  ConnectButton,
  DisconnectButton,
  ImportProgressBar,
  ProviderHeading,
} from '../../components/connection';
import { Badge, Banner, Card, Touchable } from '../../components/ui';
import { useConnectionDescription } from '../../connections/hooks';
import { spacing } from '../../theme';

interface ConnectionCardProps {
  provider: Provider;
  canDisconnect: boolean;
}

export function ConnectionCard({
  provider,
  canDisconnect,
}: ConnectionCardProps): ReactElement {
  const navigation = useNavigation();
  const { id: providerId, name, connection } = provider;
  const { state, tone, icon, badgeLabel, summary, problem } =
    useConnectionDescription(provider);
  return (
    <Card>
      <Touchable
        aria-label={[name, badgeLabel, summary].join(', ')}
        hitSlop={spacing.lg}
        onPress={() => navigation.navigate('Connection', { providerId })}
      >
        <ProviderHeading
          provider={provider}
          title={name}
          subtitle={summary}
          accessory={<Badge label={badgeLabel} tone={tone} />}
        />
      </Touchable>
      {state === 'importing' && <ImportProgressBar provider={provider} />}
      {problem && <Banner tone={tone} icon={icon} message={problem.message} />}
      {problem?.repair === 'reconnect' && (
        <ConnectButton provider={provider} isCompact />
      )}
      {canDisconnect && connection && (
        <DisconnectButton providerName={name} connection={connection} />
      )}
    </Card>
  );
}

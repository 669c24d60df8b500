import type { Provider } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectButton, ProviderHeading } from '../../components/connection';
import { Card, Touchable } from '../../components/ui';
import { useConnectionDescription } from '../../connections/hooks';
import { useFontScale } from '../../theme';

const MIN_HEADING_WIDTH = 180;

export function AvailableProviderCard({
  provider,
}: {
  provider: Provider;
}): ReactElement {
  const navigation = useNavigation();
  const flexBasis = MIN_HEADING_WIDTH * useFontScale();
  const { id: providerId, name } = provider;
  const { summary } = useConnectionDescription(provider);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${summary}`}
        onPress={() => navigation.navigate('Connection', { providerId })}
        style={[styles.heading, { flexBasis }]}
      >
        <ProviderHeading provider={provider} title={name} subtitle={summary} />
      </Touchable>
      <ConnectButton
        provider={provider}
        variant="secondary"
        isCompact
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The heading takes the free width of a shared line, and a wrapped button fills its own.
  heading: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1 },
});

import {
  formatSourceRef,
  type Provider,
  type ProviderStream,
} from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader } from '../../components/ui';
import { ActionRow, SourceRow, useSource } from '../../sources';

interface StreamRowProps {
  provider: Provider;
  stream: ProviderStream;
}

function StreamRow({
  provider: { id: providerId, connection },
  stream: { key: streamKey, name },
}: StreamRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSource(formatSourceRef({ providerId, streamKey }));
  if (source && !connection?.deniedStreamKeys.includes(streamKey)) {
    return <SourceRow source={source} />;
  }

  const action = t('connections.data.allow');
  return (
    <ActionRow
      title={name}
      subtitle={t('connections.data.notShared')}
      spokenLabel={t('connections.actions.spoken', { action, name })}
      actionLabel={action}
      onPress={() => navigation.navigate('Authorization', { providerId })}
    />
  );
}

export function StreamList({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('connections.data.title')} />
      <ListCard>
        {provider.streams.map(stream => (
          <StreamRow key={stream.key} provider={provider} stream={stream} />
        ))}
      </ListCard>
    </>
  );
}

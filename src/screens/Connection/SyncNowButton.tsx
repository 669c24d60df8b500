import type { Connection } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionRequest } from '../../components/connection';
import { showToast } from '../../components/overlay';
import { Button } from '../../components/ui';
import { useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';

interface SyncNowButtonProps {
  providerName: string;
  connection: Connection;
  style: StyleProp<ViewStyle>;
}

export function SyncNowButton({
  providerName: name,
  connection,
  style,
}: SyncNowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { connections } = useServices();
  const { loadError } = useProviderList();
  const { isPending, runRequest } = useConnectionRequest();
  const isRunning = connection.currentRun !== null && !loadError;

  async function syncConnection(): Promise<void> {
    const { currentRun, errorCode } =
      await connections.syncConnection(connection);
    if (!currentRun && errorCode === 'rate_limited') {
      const message = t('connections.requestError.rateLimited', { name });
      showToast({ tone: 'textMuted', message });
    }
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon="arrows-rotate"
      label={t('connections.actions.syncNow')}
      isLoading={isPending || isRunning}
      onPress={() => runRequest(syncConnection)}
      style={style}
    />
  );
}

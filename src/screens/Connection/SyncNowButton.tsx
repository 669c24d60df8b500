import type { Connection } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { showToast } from '../../components/overlay';
import { useRequest } from '../../components/request';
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
  const { isPending, runRequest } = useRequest();
  const isRunning = connection.currentRun !== null && !loadError;

  async function syncConnection(): Promise<void> {
    const { currentRun, errorCode } =
      await connections.syncConnection(connection);
    if (!currentRun && errorCode === 'rate_limited') {
      const message = t('connections.syncDeferred', { name });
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

import type { Connection } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { showToast, useConfirmation } from '../overlay';
import { useRequest } from '../request';
import { Button } from '../ui';

interface DisconnectButtonProps {
  providerName: string;
  connection: Connection;
  style?: StyleProp<ViewStyle>;
}

export function DisconnectButton({
  providerName: name,
  connection,
  style,
}: DisconnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const { connections } = useServices();
  const requestConfirmation = useConfirmation();
  const { isPending, runRequest } = useRequest();
  const action = t('connections.actions.disconnect');

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('connections.disconnect.title', { name }),
      message: t('connections.disconnect.message'),
      confirmLabel: action,
    });
    if (isConfirmed) {
      await runRequest(async () => {
        await connections.removeConnection(connection);
        showToast({ message: t('connections.disconnect.done', { name }) });
      });
    }
  }

  return (
    <Button
      variant="destructive"
      isCompact
      label={action}
      spokenLabel={t('connections.actions.spoken', { action, name })}
      isLoading={isPending}
      onPress={confirmDisconnect}
      style={style}
    />
  );
}

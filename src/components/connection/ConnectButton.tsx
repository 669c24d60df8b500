import type { Provider } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel } from '../../account/hooks';
import { Button, type ButtonProps } from '../ui/Button';

interface ConnectButtonProps extends Pick<
  ButtonProps,
  'variant' | 'isCompact' | 'style'
> {
  provider: Provider;
}

/** Connect or, for an existing connection, Reconnect. */
export function ConnectButton({
  provider: { id: providerId, name, connection },
  ...buttonProps
}: ConnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSubscription = useAccessLevel() === 'active';
  const action = t(
    `connections.actions.${connection ? 'reconnect' : 'connect'}`,
  );
  return (
    <Button
      {...buttonProps}
      label={action}
      spokenLabel={t('connections.actions.spoken', { action, name })}
      onPress={() =>
        hasSubscription
          ? navigation.navigate('Authorization', { providerId })
          : navigation.navigate('Paywall')
      }
    />
  );
}

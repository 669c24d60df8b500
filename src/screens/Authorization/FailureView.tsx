import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useContentStyle } from '../../components/layout';
import { Button, StateMessage, type IconName } from '../../components/ui';
import type { AuthorizationFailure } from './useAuthorization';

const FAILURE_ICONS: Record<AuthorizationFailure, IconName> = {
  denied: 'hand',
  expired: 'hourglass-end',
  offline: 'wifi',
  otherAccount: 'user-lock',
  subscriptionEnded: 'circle-pause',
  unavailable: 'cloud-bolt',
  unknown: 'triangle-exclamation',
};

interface FailureViewProps {
  providerName: string;
  failure: AuthorizationFailure;
  onRetry: () => void;
}

export function FailureView({
  providerName: name,
  failure,
  onRetry,
}: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <StateMessage
        icon={FAILURE_ICONS[failure]}
        color="warning"
        title={t(`authorization.failures.${failure}.title`, { name })}
        message={t(`authorization.failures.${failure}.message`, { name })}
      >
        {failure === 'subscriptionEnded' ? (
          <Button
            label={t('common.renewSubscription')}
            onPress={() => navigation.dispatch(StackActions.replace('Paywall'))}
          />
        ) : (
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        )}
        <Button
          variant="link"
          label={t('authorization.notNow')}
          onPress={navigation.goBack}
        />
      </StateMessage>
    </ScrollView>
  );
}

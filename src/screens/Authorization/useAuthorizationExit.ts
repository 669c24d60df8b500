import type { Provider } from '@rangeline/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlay';
import { useLinkedMetricCount } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';
import type { AuthorizationState } from './useAuthorization';

/** Leaves the screen once the service is connected, and confirms a cancellation. */
export function useAuthorizationExit(
  { id: providerId, name }: Provider,
  phase: AuthorizationState['phase'],
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const hasLinkedMetrics = useLinkedMetricCount(providerId) > 0;

  const exitScreen = useEffectEvent(() => {
    haptics.playFeedback('success');
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (hasLinkedMetrics || previousRoute?.name === 'Connection') {
      showToast({ message: t('authorization.connected', { name }) });
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('Connection', { providerId }));
    }
  });

  useEffect(() => {
    if (phase === 'connected') {
      exitScreen();
    }
  }, [phase]);

  useEffect(() => {
    if (phase !== 'starting' && phase !== 'consent') {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () =>
      showToast({ tone: 'textMuted', message: t('authorization.cancelled') }),
    );
  }, [navigation, phase, t]);
}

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
    const routes = navigation.getState()?.routes ?? [];
    const previousName = routes.at(-2)?.name;
    // The editor's "Connect a service" opens the list, and its unsaved form still needs a source.
    const isAboveEditor = routes.some(route => route.name === 'MetricEditor');
    if (!isAboveEditor && !hasLinkedMetrics && previousName !== 'Connection') {
      navigation.dispatch(StackActions.replace('Connection', { providerId }));
      return;
    }
    showToast({ message: t('authorization.connected', { name }) });
    navigation.dispatch(
      isAboveEditor
        ? StackActions.popTo('MetricEditor', {}, { merge: true })
        : StackActions.pop(),
    );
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

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../layout';
import { Button, StateMessage } from '../ui';

export function MetricRemovedMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="trash-can"
      color="neutral"
      title={t('metricDetail.removed.title')}
      message={t('metricDetail.removed.message')}
    >
      <Button
        label={t('metricDetail.removed.action')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </StateMessage>
  );
}

/** Replaces a screen whose metric was deleted, or which a stale link opened. */
export function MetricRemovedScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <MetricRemovedMessage />
    </ScrollScreen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { Button, StateMessage } from '../../components/ui';

export function NoMetricsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('widgets.title')} />}>
      <StateMessage
        icon="table-cells-large"
        title={t('widgets.empty.title')}
        message={t('widgets.empty.message')}
      >
        <Button
          label={t('widgets.empty.action')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </StateMessage>
    </ScrollScreen>
  );
}

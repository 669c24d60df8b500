import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../layout';
import { Button, StateMessage } from '../ui';

/** For a link to a deleted dashboard, or one that a sync removes while it is open. */
export function MissingDashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <StateMessage
        icon="table-cells-large"
        color="slate"
        title={t('dashboards.missing.title')}
        message={t('dashboards.missing.message')}
      >
        <Button
          label={t('dashboards.missing.action')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </StateMessage>
    </ScrollScreen>
  );
}

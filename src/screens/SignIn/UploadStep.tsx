import type { SignInResponse } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FieldError } from '../../components/form';
import { Banner, Button, ListCard, ListRow } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import {
  useDashboards,
  useFormatter,
  useTrackedMetrics,
} from '../../store/hooks';
import { SignInStep } from './SignInStep';
import { useSignInRequest } from './useSignInRequest';

interface UploadStepProps {
  credentials: SignInResponse;
  onAccept: () => Promise<void>;
}

/** Asks before the device's data is uploaded. Leaving the screen declines. */
export function UploadStep({
  credentials,
  onAccept,
}: UploadStepProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { signIn, sync } = useServices();
  const { isRunning, errorMessage, runRequest } = useSignInRequest();
  const dashboardCount = useDashboards().length;
  const metricCount = useTrackedMetrics().length;
  const { email } = credentials.account;
  const syncedEmail = sync.getSyncedAccount()?.email ?? email;

  useEffect(() => {
    if (!isRunning) {
      return navigation.addListener('beforeRemove', () =>
        signIn.cancelSignIn(credentials),
      );
    }
  }, [credentials, isRunning, navigation, signIn]);

  return (
    <SignInStep
      icon="cloud-arrow-up"
      title={t('account.upload.title')}
      message={t('account.upload.message', { email })}
      footer={
        <>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          <Button
            label={t('account.upload.confirm')}
            isLoading={isRunning}
            onPress={() => runRequest(onAccept)}
          />
          <Button
            variant="link"
            label={t('account.upload.decline')}
            isDisabled={isRunning}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {syncedEmail !== email && (
        <Banner
          tone="warning"
          message={t('account.upload.otherAccount', { email: syncedEmail })}
        />
      )}
      <ListCard>
        <ListRow
          icon="table-cells-large"
          iconColor="blue"
          title={t('account.upload.dashboards')}
          detail={formatNumber(dashboardCount)}
        />
        <ListRow
          icon="chart-line"
          iconColor="teal"
          title={t('account.upload.metrics')}
          detail={formatNumber(metricCount)}
        />
        <ListRow
          icon="heart-pulse"
          iconColor="red"
          title={t('account.upload.history')}
          subtitle={t('account.upload.health')}
        />
      </ListCard>
    </SignInStep>
  );
}

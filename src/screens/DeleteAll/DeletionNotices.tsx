import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessLevel, useAccountState } from '../../account/hooks';
import type { DeletionScope } from '../../backup/deleteAllData';
import { Banner } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useSubscriptionManagement } from './useSubscriptionManagement';

/** Tells a user who was signed in before that the server keeps its copy. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { account, expiredAccount } = useAccountState();
  const previousAccount = expiredAccount ?? sync.getSyncedAccount();
  if (account || !previousAccount) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('deletion.signedOutNotice', { email: previousAccount.email })}
      action={{
        label: t('account.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}

export function SubscriptionNotice({
  scope,
}: {
  scope: DeletionScope;
}): ReactElement | null {
  const { t } = useTranslation();
  const openManagement = useSubscriptionManagement();
  const accessLevel = useAccessLevel();
  if (accessLevel === 'free' && scope !== 'account') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="credit-card"
      message={t('deletion.subscriptionNotice')}
      action={{
        label: t('account.subscription.manage'),
        onPress: openManagement,
      }}
    />
  );
}

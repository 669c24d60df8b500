import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccessLevel } from '../../account/hooks';
import { Badge, Banner, ListCard, ListRow } from '../../components/ui';
import { useTheme } from '../../theme';
import { useSubscriptionManagement } from '../DeleteAll/useSubscriptionManagement';
import { usePurchaseActions } from '../Paywall/usePurchaseActions';

function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessLevel = useAccessLevel();
  const isSubscriber = accessLevel === 'active' || accessLevel === 'signedOut';
  return (
    <ListRow
      icon="star"
      title={t('paywall.title')}
      subtitle={t('account.subscription.benefits')}
      accessory={
        <>
          {isSubscriber && (
            <Badge tone="success" label={t('account.subscription.active')} />
          )}
          {accessLevel === 'expired' && (
            <Badge tone="danger" label={t('account.subscription.expired')} />
          )}
        </>
      }
      onPress={
        accessLevel === 'free'
          ? () => navigation.navigate('Paywall')
          : undefined
      }
    />
  );
}

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openManagement = useSubscriptionManagement();
  const accessLevel = useAccessLevel();
  const { runningAction, notice, restorePurchase } = usePurchaseActions();

  return (
    <>
      <ListCard>
        <PlanRow />
        {accessLevel !== 'free' && (
          <ListRow
            icon="credit-card"
            iconColor="blue"
            title={t('account.subscription.manage')}
            onPress={openManagement}
          />
        )}
        <ListRow
          icon="receipt"
          iconColor="purple"
          title={t('paywall.restore')}
          accessory={
            runningAction && <ActivityIndicator color={colors.textMuted} />
          }
          hasChevron={false}
          onPress={runningAction ? undefined : restorePurchase}
        />
      </ListCard>
      {notice && <Banner {...notice} />}
    </>
  );
}

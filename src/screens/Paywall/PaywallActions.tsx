import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountState } from '../../account/hooks';
import { Button, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { LegalLinks } from '../Legal/LegalLinks';
import type { ProductState } from './useProduct';
import type { PurchaseActions } from './usePurchaseActions';

interface PaywallActionsProps extends Omit<PurchaseActions, 'notice'> {
  product: ProductState;
  loadProduct: () => void;
}

function PrimaryButton({
  product,
  loadProduct,
  needsRestore,
  runningAction,
  purchaseSubscription,
  restorePurchase,
}: PaywallActionsProps): ReactElement {
  const { t } = useTranslation();
  if (needsRestore) {
    return (
      <Button
        label={t('paywall.restore')}
        isLoading={runningAction === 'restore'}
        onPress={restorePurchase}
      />
    );
  }
  if (product === 'unavailable') {
    return <Button label={t('common.tryAgain')} onPress={loadProduct} />;
  }
  return (
    <Button
      label={t('paywall.subscribe')}
      isLoading={runningAction === 'purchase'}
      isDisabled={product === 'loading' || runningAction === 'restore'}
      onPress={purchaseSubscription}
    />
  );
}

export function PaywallActions(props: PaywallActionsProps): ReactElement {
  const { needsRestore, runningAction, restorePurchase } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useAccountState();
  return (
    <View style={styles.actions}>
      <PrimaryButton {...props} />
      <View style={styles.links}>
        {!needsRestore && (
          <Button
            variant="link"
            label={t('paywall.restore')}
            isLoading={runningAction === 'restore'}
            isDisabled={runningAction === 'purchase'}
            onPress={restorePurchase}
          />
        )}
        {!account && (
          <Button
            variant="link"
            label={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('paywall.renewalTerms')}
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', marginBottom: -spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginVertical: spacing.xs,
  },
});

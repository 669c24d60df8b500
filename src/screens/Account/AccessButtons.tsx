import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessLevel, useAccountState } from '../../account/hooks';
import { Button } from '../../components/ui';
import { spacing } from '../../theme';

/** The steps that the user still needs for an active subscription. */
export function AccessButtons(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useAccountState();
  const accessLevel = useAccessLevel();
  if (accessLevel === 'active') {
    return null;
  }

  const needsPurchase = accessLevel !== 'signedOut';
  return (
    <View style={styles.buttons}>
      {needsPurchase && (
        <Button
          isCompact
          label={t(
            accessLevel === 'expired'
              ? 'account.subscription.renew'
              : 'account.subscription.subscribe',
          )}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      )}
      {!account && (
        <Button
          isCompact
          variant={needsPurchase ? 'secondary' : 'primary'}
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

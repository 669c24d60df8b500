import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountState } from '../../account/hooks';
import { IconTile, Text } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { describePlan } from './describePlan';

/** The email address and the plan. */
export function AccountIdentity({
  accessory,
}: {
  accessory?: ReactNode;
}): ReactElement {
  const formatter = useFormatter();
  const accountState = useAccountState();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <IconTile icon="user" color="accent" size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text
          weight="medium"
          numberOfLines={isLargeText ? undefined : 1}
          ellipsizeMode="middle"
        >
          {accountState.account?.email ?? formatter.t('account.signedOutTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {describePlan(accountState, formatter)}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

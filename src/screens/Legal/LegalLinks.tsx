import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { sizes, spacing } from '../../theme';

interface LegalLinkProps {
  label: string;
  routeName: 'Terms' | 'Privacy';
}

function LegalLink({ label, routeName }: LegalLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate(routeName)}
      style={styles.link}
    >
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      <LegalLink label={t('paywall.terms')} routeName="Terms" />
      <LegalLink label={t('legal.privacy.title')} routeName="Privacy" />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});

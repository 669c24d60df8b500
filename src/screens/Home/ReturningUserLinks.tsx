import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { sizes, spacing } from '../../theme';

interface InlineLinkProps {
  label: string;
  onPress: () => void;
}

// Not a nested `Text`, whose touch target would be only one line high.
function InlineLink({ label, onPress }: InlineLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function ReturningUserLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.sentence}>
      <Text variant="label" color="textMuted">
        {t('dashboards.welcome.newDevice')}
      </Text>
      <InlineLink
        label={t('dashboards.welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Text variant="label" color="textMuted">
        {t('dashboards.welcome.or')}
      </Text>
      <InlineLink
        label={t('dashboards.welcome.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  link: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/ui';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { spacing } from '../../theme';
import { ReturningUserLinks } from './ReturningUserLinks';
import { StarterIdeas } from './StarterIdeas';
import { WelcomeIllustration } from './WelcomeIllustration';

/** The empty state of home. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useHomeNavigation();
  return (
    <View style={styles.container}>
      <WelcomeIllustration />
      <View style={styles.texts}>
        <Text variant="tileValue" role="heading" align="center">
          {t('dashboards.welcome.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('dashboards.welcome.message')}
        </Text>
      </View>
      <Button
        icon="plus"
        label={t('dashboards.welcome.create')}
        onPress={() => openScreen('DashboardEditor')}
      />
      <View style={styles.alternatives}>
        <Text variant="caption" color="textMuted" align="center">
          {t('dashboards.welcome.ideas')}
        </Text>
        <StarterIdeas />
        <ReturningUserLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 440,
  },
  texts: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  alternatives: { gap: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { useFormatter } from '../../store/hooks';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';

// A larger title would not fit beside the buttons in a 320-point window.
const MAX_TITLE_FONT_SCALE = 1.05;

export function HomeHeader(): ReactElement {
  const { t, currentDate, formatDate } = useFormatter();
  const { openScreen } = useHomeNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {formatDate(currentDate, 'full')}
        </Text>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {t('dashboards.title')}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={t('dashboards.newDashboard')}
        onPress={() => openScreen('DashboardEditor')}
      />
      <IconButton
        icon="gear"
        label={t('settings.title')}
        onPress={() => openScreen('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1 },
});

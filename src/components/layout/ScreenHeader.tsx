import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITED_FONT_SCALE, sizes, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

interface ScreenHeaderProps {
  title?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            variant="heading"
            role="heading"
            align="center"
            // A single word is truncated, because wrapping would split it at any letter.
            numberOfLines={/[ -]/.test(title) ? 2 : 1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});

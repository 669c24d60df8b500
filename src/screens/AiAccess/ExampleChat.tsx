import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text } from '../../components/ui';
import { applyOpacity, createStylesHook, radii, spacing } from '../../theme';

const EXCHANGES = ['read', 'write'] as const;

export function ExampleChat(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tint="purple">
      <Text variant="caption" weight="medium" color="textMuted">
        {t('assistant.example.label')}
      </Text>
      {EXCHANGES.map(exchange => (
        <View key={exchange} style={styles.exchange}>
          <View style={[styles.bubble, styles.prompt]}>
            <Text variant="label">
              {t(`assistant.example.${exchange}.prompt`)}
            </Text>
          </View>
          <View style={styles.replyRow}>
            <IconTile icon="wand-magic-sparkles" color="purple" size={30} />
            <View style={[styles.bubble, styles.reply]}>
              <Text variant="label" weight="regular">
                {t(`assistant.example.${exchange}.reply`)}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  exchange: { gap: spacing.sm },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.inset,
  },
  prompt: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.purple, 0.18),
  },
  replyRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  reply: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surfaceInset,
  },
}));

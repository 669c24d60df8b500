import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import type { TrackedMetric } from '../../store/tracker';
import {
  applyOpacity,
  createStylesHook,
  radii,
  spacing,
  TINT_OPACITY,
  useFontScale,
} from '../../theme';
import { GridPreview } from './GridPreview';
import { ScaledPreview } from './ScaledPreview';
import { TilePreview } from './TilePreview';

const SMALL_WIDTH = 164;
const MEDIUM_WIDTH = 338;
const MIN_CAPTION_WIDTH = 84;

/** The small and the medium widget, as they look with `trackedMetrics`. */
export function WidgetPreviews({
  trackedMetrics,
}: {
  trackedMetrics: TrackedMetric[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minCaptionWidth = MIN_CAPTION_WIDTH * useFontScale();
  const tile = <TilePreview trackedMetric={trackedMetrics[0]} />;
  return (
    <View style={styles.backdrop}>
      <View style={styles.column}>
        <View style={styles.smallRow}>
          <View
            role="group"
            aria-label={t('widgets.preview.small')}
            style={styles.small}
          >
            <ScaledPreview width={SMALL_WIDTH}>{tile}</ScaledPreview>
          </View>
          <View style={[styles.caption, { minWidth: minCaptionWidth }]}>
            <Text weight="semiBold">{t('widgets.preview.title')}</Text>
            <Text variant="caption" color="textMuted">
              {t('widgets.preview.message')}
            </Text>
          </View>
        </View>
        <View role="group" aria-label={t('widgets.preview.medium')}>
          <ScaledPreview width={MEDIUM_WIDTH}>
            {trackedMetrics.length === 1 ? (
              tile
            ) : (
              <GridPreview trackedMetrics={trackedMetrics} />
            )}
          </ScaledPreview>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: applyOpacity(colors.accent, TINT_OPACITY),
  },
  column: { gap: spacing.md, width: '100%', maxWidth: MEDIUM_WIDTH },
  smallRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  small: { width: SMALL_WIDTH },
  caption: { flex: 1, gap: spacing.xs },
}));

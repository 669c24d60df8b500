import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { buildSparklineShape } from '../../components/charts/sparklineShape';
import { Badge } from '../../components/ui';
import type { SourceNotice } from '../../sources';
import type { TrackedMetric } from '../../store/tracker';
import { createStylesHook, radii, resolvePaletteColor } from '../../theme';

interface TileChartProps {
  trackedMetric: TrackedMetric;
  notice: SourceNotice | null;
}

/** The sparkline. A `notice` overlays it, because the tile's fixed height has no free row. */
export function TileChart({
  trackedMetric: { metric, dashboard, dailyValues },
  notice,
}: TileChartProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.shrinkable}>
      <View style={[styles.shrinkable, notice && styles.dimmed]}>
        <Sparkline
          shape={buildSparklineShape(dailyValues, metric.aggregation)}
          color={resolvePaletteColor(dashboard.color)}
        />
      </View>
      {notice && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.badgeBackground}>
            <Badge tone={notice.tone} icon={notice.icon} label={notice.label} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shrinkable: { flexShrink: 1 },
  dimmed: { opacity: 0.35 },
  overlay: { alignItems: 'center', justifyContent: 'center' },
  // Opaque, or the sparkline would show through the badge's tint.
  badgeBackground: {
    maxWidth: '100%',
    backgroundColor: colors.surface,
    borderRadius: radii.inset,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RANGE_STATUS_COLORS } from '../../components/metric/StatusDot';
import { useReading } from '../../components/metric/useReading';
import { ValueText } from '../../components/metric/ValueText';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSourceNotice } from '../../sources';
import { useCurrentDate } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import {
  createStylesHook,
  radii,
  spacing,
  useFontScale,
  useTheme,
} from '../../theme';

const MIN_READING_WIDTH = 88;
const DIGIT_WIDTH = 8;
const BAR_AND_PADDING_WIDTH = 36;

/** A long number widens its reading, and the card wraps it instead of truncating it. */
function estimateWidth(valueText: string): number {
  return Math.max(
    MIN_READING_WIDTH,
    BAR_AND_PADDING_WIDTH + valueText.length * DIGIT_WIDTH,
  );
}

function CardReadingView({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { metric } = trackedMetric;
  const { summary, valueText, dayText, rangeStatus, spokenLabel } =
    useReading(trackedMetric);
  const notice = useSourceNotice(metric);
  const currentDate = useCurrentDate();
  const backgroundColor = useTheme().colors[RANGE_STATUS_COLORS[rangeStatus]];
  const flexBasis = estimateWidth(valueText) * useFontScale();
  return (
    <Touchable
      aria-label={[spokenLabel, notice?.label].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('MetricDetail', { metricId: metric.id })
      }
      style={[styles.reading, { flexBasis }]}
    >
      <View style={[styles.statusBar, { backgroundColor }]} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.name}
          >
            {metric.name}
          </Text>
          {rangeStatus === 'outside' && (
            <Icon name="circle-exclamation" color="danger" size={11} />
          )}
          {notice && <Icon name={notice.icon} color={notice.tone} size={11} />}
        </View>
        <ValueText valueText={valueText} unit={metric.unit} />
        {summary.current && summary.current.date !== currentDate && (
          <Text variant="caption" color="textMuted">
            {dayText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export const CardReading = memo(CardReadingView);

const useStyles = createStylesHook(({ colors }) => ({
  reading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
  },
  statusBar: {
    width: 3,
    marginVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));

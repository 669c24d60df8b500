import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The spoken name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices().platform;
  const styles = useStyles();

  function selectSegment(segment: Segment<Value>): void {
    haptics.playFeedback('selection');
    onChange(segment.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onAccent' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.spokenLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => selectSegment(segment)}
            style={styles.segment}
          >
            <View style={[styles.capsule, isSelected && styles.selected]}>
              {segment.icon && (
                <Icon name={segment.icon} size={12} color={color} />
              )}
              <Text variant="label" color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Wraps with large text instead of truncating the labels.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  capsule: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accent },
}));

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, radii, sizes } from '../../theme';

const COLUMN_COUNT = 7;
// Below this window width, seven cells would be narrower than a touch target.
const NARROW_BREAKPOINT = 371;
const CELL_PADDING = 2;

interface DayGridProps {
  /** The spoken name of the group. */
  label: string;
  optionRole: 'radio' | 'checkbox';
  options: { day: number; label: string; spokenLabel?: string }[];
  selectedDays: number[];
  /** For a narrow window or large text. */
  narrowColumnCount: number;
  onPress: (day: number) => void;
}

export function DayGrid({
  label,
  optionRole,
  options,
  selectedDays,
  narrowColumnCount,
  onPress,
}: DayGridProps): ReactElement {
  const { haptics } = useServices().platform;
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const isNarrow = width / fontScale < NARROW_BREAKPOINT;
  // Slightly less than an equal share, or a rounding error could wrap the last column.
  const widthPercent = 99.9 / (isNarrow ? narrowColumnCount : COLUMN_COUNT);

  function pressDay(day: number): void {
    haptics.playFeedback('selection');
    onPress(day);
  }

  return (
    <View
      role={optionRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {options.map(option => {
        const isSelected = selectedDays.includes(option.day);
        return (
          <Touchable
            key={option.day}
            role={optionRole}
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            onPress={() => pressDay(option.day)}
            style={[styles.cell, { width: `${widthPercent}%` }]}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
  },
  selected: { backgroundColor: colors.accent },
}));

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/ui';
import { usePaneWidths } from '../../navigation/usePaneWidths';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme';

const NARROW_COLUMN_COUNT = 6;
const WIDE_COLUMN_COUNT = 12;

export function useIsWideGrid(): boolean {
  return usePaneWidths().detailWidth >= sizes.maxContentWidth;
}

interface OptionGridProps {
  /** The spoken name of the group. */
  label: string;
  children: ReactNode;
}

export function OptionGrid({ label, children }: OptionGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface GridOptionProps {
  /** The spoken label. */
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The shape and colors of the square behind `children`. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GridOption({
  label,
  isSelected,
  onSelect,
  style,
  children,
}: GridOptionProps): ReactElement {
  const { haptics } = useServices().platform;
  const columnCount = useIsWideGrid() ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT;

  function selectOption(): void {
    haptics.playFeedback('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectOption}
      // Rounded down, or a rounding error could wrap the last column.
      style={[styles.cell, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}
    >
      <View style={[styles.square, style]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Wider than the card's content, so that six cells are 44 points each in a 320-point window.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -6,
    marginVertical: -spacing.xs,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    maxWidth: '100%',
    aspectRatio: 1,
  },
});

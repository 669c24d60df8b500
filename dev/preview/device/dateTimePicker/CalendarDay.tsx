import type { LocalDate } from '@rangeline/core';
import type { ReactElement } from 'react';
import { Text, Touchable } from '../../../../src/components/ui';
import { useCurrentDate } from '../../../../src/store/hooks';
import { createStylesHook, radii } from '../../../../src/theme';

interface CalendarDayProps {
  date: LocalDate;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  onSelect,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = date === useCurrentDate() ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={date}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.day,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text weight="medium" color={isSelected ? 'onAccent' : unselectedColor}>
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.capsule,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
}));

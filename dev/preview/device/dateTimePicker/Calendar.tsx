import type { LocalDate } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../../src/components/ui';
import { useFormatter } from '../../../../src/store/hooks';
import { CalendarDay } from './CalendarDay';
import { getMonthStart, listWeeks } from './monthGrid';

const PAGING_BUTTONS = [
  { icon: 'angles-left', label: 'Previous year', monthOffset: -12 },
  { icon: 'angle-left', label: 'Previous month', monthOffset: -1 },
  { icon: 'angle-right', label: 'Next month', monthOffset: 1 },
  { icon: 'angles-right', label: 'Next year', monthOffset: 12 },
] as const;

interface CalendarProps {
  selectedDate: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function Calendar({
  selectedDate,
  minDate = '0000-01-01',
  maxDate = '9999-12-31',
  onSelect,
}: CalendarProps): ReactElement {
  const { formatDate } = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = listWeeks(monthStart);

  function renderCell(date: LocalDate): ReactElement {
    return (
      <View key={date} style={styles.cell}>
        {getMonthStart(date) === monthStart && (
          <CalendarDay
            date={date}
            isSelected={date === selectedDate}
            isDisabled={date < minDate || date > maxDate}
            onSelect={() => onSelect(date)}
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <Text weight="medium" style={styles.cell}>
          {formatDate(monthStart, 'shortMonthAndYear')}
        </Text>
        {PAGING_BUTTONS.map(({ icon, label, monthOffset }) => (
          <IconButton
            key={label}
            variant="plain"
            icon={icon}
            label={label}
            onPress={() =>
              setMonthStart(getMonthStart(monthStart, monthOffset))
            }
          />
        ))}
      </View>
      <View style={styles.row}>
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 38 },
  cell: { flex: 1 },
});

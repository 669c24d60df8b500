import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale } from '../../theme';

const MIN_FIELD_WIDTH = 136;

interface FieldRowProps {
  /** At the default text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Places fields side by side, or below each other when the text would not fit. */
export function FieldRow({
  minFieldWidth = MIN_FIELD_WIDTH,
  children,
}: FieldRowProps): ReactElement {
  const flexBasis = minFieldWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/theme';
import { Chip } from './Chip';
import { PanelRow } from './PanelRow';

interface PanelChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <PanelRow label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            label={option}
            color={option === value ? 'onAccent' : 'text'}
            backgroundColor={option === value ? 'accent' : 'surfaceInset'}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});

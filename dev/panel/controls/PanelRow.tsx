import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../src/components/ui';
import { spacing } from '../../../src/theme';

interface PanelRowProps {
  label: string;
  children: ReactNode;
}

export function PanelRow({ label, children }: PanelRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

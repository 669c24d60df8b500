import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../src/components/ui';
import { spacing } from '../../../src/theme';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

/** Buttons share lines; every other control takes a whole line. */
export function PanelSection({
  title,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Text weight="semiBold" role="heading">
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

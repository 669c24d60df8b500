import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

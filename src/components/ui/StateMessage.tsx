import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error or offline state, centered in the free space. */
export function StateMessage({
  icon,
  color = 'accent',
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={72} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 340 },
  actions: { gap: spacing.xs, minWidth: 200, maxWidth: '100%' },
});

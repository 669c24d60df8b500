import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useFontScale, type ColorName } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 120;

interface CardHeadingProps {
  icon: IconName;
  color: ColorName;
  title: string;
  subtitle: string;
  /** A badge or button. It moves below the text when both do not fit. */
  accessory?: ReactNode;
}

export function CardHeading({
  icon,
  color,
  title,
  subtitle,
  accessory,
}: CardHeadingProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} size={sizes.touchTarget} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});

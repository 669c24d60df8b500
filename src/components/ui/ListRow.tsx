import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** For a subtitle made of the user's names, which can be long. */
  maxSubtitleLines?: number;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the end of the row or, with large text, below the title. */
  detail?: string;
  /** A badge, value or control at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  spokenLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxSubtitleLines,
  icon,
  iconColor = 'accent',
  detail,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  spokenLabel,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const detailText = detail ? (
    <Text
      variant="label"
      color="textMuted"
      style={!isLargeText && styles.trailingDetail}
    >
      {detail}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={maxSubtitleLines}
          >
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detailText}
      </View>
      {!isLargeText && detailText}
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={12} color="neutral" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  trailingDetail: { maxWidth: '40%', textAlign: 'right' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With less room for the texts, `detail` and `accessory` move below them.
const MIN_TEXT_WIDTH = 106;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** For a subtitle made of the user's names, which can be long. */
  maxSubtitleLines?: number;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the end of the row. */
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
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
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
        </View>
        {detail ? (
          <Text variant="label" color="textMuted" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
        {accessory}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});

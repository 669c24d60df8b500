import type { Provider } from '@rangeline/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconTile, resolveIconName, Text } from '../ui';

const MIN_TEXT_WIDTH = 120;

interface ProviderHeadingProps {
  provider: Provider;
  title: string;
  subtitle: string;
  /** Moves below the text when both do not fit. */
  badge?: ReactNode;
}

export function ProviderHeading({
  provider,
  title,
  subtitle,
  badge,
}: ProviderHeadingProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <IconTile
        icon={resolveIconName(provider.symbol)}
        color={provider.color}
        size={sizes.touchTarget}
      />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {badge}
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

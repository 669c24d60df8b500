import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

/** An icon on a rounded square of its own color. */
export function IconTile({
  icon,
  color,
  size = 36,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.31,
    backgroundColor: applyOpacity(colors[color], 0.16),
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import solidGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = FontAwesome6SolidIconName;

/** A synced row or a service can name a symbol that this version lacks. */
export function resolveIconName(symbol: string): IconName {
  return Object.hasOwn(solidGlyphs, symbol)
    ? (symbol as IconName)
    : 'chart-line';
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({
  name,
  size = 16,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { Card } from '../../components/ui';
import { TINT_OPACITY, useTheme } from '../../theme';

const WIDTH = 324;
const HEIGHT = 132;
const BAND_TOP = 16;
const BAND_BOTTOM = 62;
const LINE_POINTS =
  '2,116 34,97 65,104 96,81 128,86 160,60 191,45 222,51 254,36 285,41 316,32';

/** A line that climbs into its target range. */
export function WelcomeIllustration(): ReactElement {
  const { accent, surface } = useTheme().colors;
  return (
    <Card tint="accent" aria-hidden>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect
            y={BAND_TOP}
            width={WIDTH}
            height={BAND_BOTTOM - BAND_TOP}
            fill={accent}
            opacity={TINT_OPACITY}
          />
          <Path
            d={`M0 ${BAND_TOP}H${WIDTH}M0 ${BAND_BOTTOM}H${WIDTH}`}
            stroke={accent}
            strokeDasharray="4 4"
            opacity={0.6}
          />
          <Polyline
            points={LINE_POINTS}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={316}
            cy={32}
            r={5.5}
            fill={accent}
            stroke={surface}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: WIDTH / HEIGHT },
});

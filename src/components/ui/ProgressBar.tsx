import { clampValue } from '@rangeline/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, useTheme, type ColorName } from '../../theme';

const TRACK_HEIGHT = 8;

interface ProgressBarProps {
  /** The spoken label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Draws a mark at this fraction, such as where the progress should be. */
  markerFraction?: number;
  color?: ColorName;
}

function convertToPercent(fraction: number): number {
  return Math.round(clampValue(fraction, 0, 1) * 100);
}

export function ProgressBar({
  label,
  fraction,
  markerFraction,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percent = convertToPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${convertToPercent(markerFraction)}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  // `minWidth` keeps the fill visible and round at 0%.
  fill: { height: '100%', minWidth: TRACK_HEIGHT, borderRadius: radii.capsule },
  marker: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
  },
}));

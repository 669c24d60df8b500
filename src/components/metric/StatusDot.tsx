import type { RangeStatus } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, useTheme, type ColorName } from '../../theme';

export const RANGE_STATUS_COLORS: Record<RangeStatus, ColorName> = {
  inside: 'success',
  outside: 'danger',
  none: 'neutral',
};

/** An out-of-range dot has a ring, so that color is not the only signal. */
export function StatusDot({ status }: { status: RangeStatus }): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().colors[RANGE_STATUS_COLORS[status]];
  const ringStyle = { backgroundColor: applyOpacity(color, 0.3) };
  return (
    <View style={[styles.ring, status === 'outside' && ringStyle]}>
      <View
        role="img"
        aria-label={t(`reading.rangeStatus.${status}`)}
        style={[styles.dot, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderRadius: radii.capsule, overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: radii.capsule },
});

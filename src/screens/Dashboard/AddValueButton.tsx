import type { Metric } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable } from '../../components/ui';
import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  typography,
  useFontScale,
} from '../../theme';
import { TILE_PADDING } from './gridLayout';

export const ADD_BUTTON_DIAMETER = 30;

/** Lies over the tile as its sibling, so that screen readers reach both. */
export function AddValueButton({ metric }: { metric: Metric }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const nameHeight = typography.label.lineHeight * useFontScale();
  return (
    <Touchable
      aria-label={t('dashboards.tile.addValue', { name: metric.name })}
      onPress={() =>
        navigation.navigate('EntryEditor', { metricId: metric.id })
      }
      style={[styles.target, { top: TILE_PADDING + nameHeight }]}
    >
      <View style={styles.circle}>
        <Icon name="plus" size={12} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    position: 'absolute',
    right: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_DIAMETER,
    height: ADD_BUTTON_DIAMETER,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceInset,
  },
}));

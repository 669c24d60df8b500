import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Translations } from '../../i18n/en';
import { useFormatter } from '../../store/hooks';
import { createStylesHook, radii, spacing, useFontScale } from '../../theme';
import { Text } from '../ui';

type CountName = keyof Translations['backup']['counts'];

const MIN_CELL_WIDTH = 116;

interface CountGridProps<Name extends CountName> {
  /** In display order. */
  names: Name[];
  counts: Record<Name, number>;
}

/** Two cells to a row, or one when large text needs the width. */
export function CountGrid<Name extends CountName>({
  names,
  counts,
}: CountGridProps<Name>): ReactElement {
  const { t, formatNumber } = useFormatter();
  const styles = useStyles();
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  const labels = t('backup.counts', { returnObjects: true });
  return (
    <View style={styles.grid}>
      {names.map(name => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${labels[name]}: ${formatNumber(counts[name])}`}
          style={[styles.cell, { minWidth }]}
        >
          <Text variant="caption" color="textMuted">
            {labels[name]}
          </Text>
          <Text
            variant="heading"
            color={counts[name] === 0 ? 'textMuted' : 'text'}
          >
            {formatNumber(counts[name])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
  },
}));

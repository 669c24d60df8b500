import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Card } from './Card';

/** Stands in for a list of cards while it loads. */
export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.inset,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '75%',
    height: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  shortLine: { width: '45%' },
}));

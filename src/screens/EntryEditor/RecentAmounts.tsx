import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { appendUnit } from '../../format/numberFormatter';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import type { EntryForm } from './entryForm';
import { listRecentAmounts } from './listRecentAmounts';

interface RecentAmountsProps {
  form: EntryForm;
  trackedMetric: TrackedMetric;
}

export function RecentAmounts({
  form,
  trackedMetric: { metric, recordedDays },
}: RecentAmountsProps): ReactElement | null {
  const { t, formatExactNumber, formatInputText } = useFormatter();
  const { haptics } = useServices().platform;
  const styles = useStyles();
  const amounts = listRecentAmounts(recordedDays);
  if (amounts.length === 0) {
    return null;
  }

  function formatAmount(amount: number): string {
    return formatExactNumber(amount, metric.decimals);
  }

  function selectAmount(amount: number): void {
    haptics.playFeedback('selection');
    form.setValue('value', formatInputText(amount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View style={styles.row}>
      {amounts.map(amount => (
        <Touchable
          key={amount}
          aria-label={t('entry.useAmount', {
            value: appendUnit(formatAmount(amount), metric.unit),
          })}
          onPress={() => selectAmount(amount)}
          style={styles.amount}
        >
          <Text weight="medium">{formatAmount(amount)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  amount: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

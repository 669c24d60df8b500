import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/form';
import { RangeBadge } from '../../components/metric/RangeBadge';
import { Badge, Text } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';
import { describeDraft, type EntryDraft } from './describeDraft';
import type { EntryForm } from './entryForm';

interface ValueFeedbackProps extends Omit<EntryDraft, 'valueText'> {
  form: EntryForm;
  trackedMetric: TrackedMetric;
}

/** The line below the number: its error, or what saving it would mean. */
export function ValueFeedback({
  form: { control },
  trackedMetric,
  ...draft
}: ValueFeedbackProps): ReactElement {
  const formatter = useFormatter();
  const valueText = useWatch({ control, name: 'value' });
  const error = useFormState({ control }).errors.value?.message;
  if (error) {
    return (
      <View style={styles.row}>
        <FieldError message={error} />
      </View>
    );
  }

  const { rangeStatus, parsedText, contextText } = describeDraft(
    { ...draft, valueText },
    trackedMetric,
    formatter,
  );
  return (
    <View aria-live="polite" style={styles.row}>
      {parsedText !== null && <Badge tone="textMuted" label={parsedText} />}
      <RangeBadge status={rangeStatus} />
      {contextText !== null && (
        <Text variant="label" weight="regular" color="textMuted" align="center">
          {contextText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as a badge, so that the sheet does not move while the user types.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 24,
    marginTop: -spacing.sm,
  },
});

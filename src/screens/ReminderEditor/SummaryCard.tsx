import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card, CardHeading, Switch } from '../../components/ui';
import { describeNextOccurrence } from '../../reminders/describeReminder';
import { useZonedTime } from '../../reminders/hooks';
import { findNextOccurrence } from '../../reminders/occurrences';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';
import type { ReminderFieldProps, ReminderFormValues } from './reminderForm';

interface SummaryCardProps extends ReminderFieldProps {
  trackedMetric: TrackedMetric;
}

/** The metric, the next occurrence of the unsaved reminder, and its switch. */
export function SummaryCard({
  control,
  trackedMetric: { metric, dashboard },
}: SummaryCardProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { field } = useController({
    control,
    name: 'enabled',
    rules: { deps: 'date' },
  });
  // Every field has a default value, so none is missing.
  const draft = useWatch({ control }) as ReminderFormValues;
  const nextOccurrence = findNextOccurrence(draft, useZonedTime());
  const lacksWeekday = draft.rule === 'weekly' && !nextOccurrence;
  const color = draft.enabled
    ? resolvePaletteColor(dashboard.color)
    : 'neutral';
  return (
    <Card tint={color}>
      <CardHeading
        icon={draft.enabled ? 'bell' : 'bell-slash'}
        color={color}
        title={metric.name}
        subtitle={
          lacksWeekday
            ? t('reminders.status.noWeekday')
            : describeNextOccurrence(draft, nextOccurrence, formatter)
        }
        accessory={
          <Switch
            label={t('reminders.editor.enabled')}
            isOn={field.value}
            onChange={field.onChange}
          />
        }
      />
    </Card>
  );
}

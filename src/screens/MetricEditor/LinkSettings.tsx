import {
  FIRST_IMPORT_DAYS,
  getCompatibleUnits,
  shiftDate,
} from '@rangeline/core';
import type { ReactElement } from 'react';
import { Field } from '../../components/form';
import { SegmentedControl, Text } from '../../components/ui';
import type { Formatter } from '../../format/createFormatter';
import type { Source } from '../../sources';
import { useFormatter } from '../../store/hooks';
import { AggregationBanner } from './AggregationBanner';
import { UnitChangeBanner } from './UnitChangeBanner';
import type { MetricEditor } from './useMetricEditor';

function describeImport(
  { importStartDate, isNewLink }: MetricEditor,
  { t, currentDate, formatDate }: Formatter,
): string {
  const unitLockedText = t('metricEditor.unitLocked');
  if (importStartDate === null) {
    return unitLockedText;
  }
  const date = formatDate(importStartDate, 'withYear');
  if (!isNewLink) {
    return `${t('metricEditor.source.startDate', { date })} ${unitLockedText}`;
  }
  return importStartDate > shiftDate(currentDate, -FIRST_IMPORT_DAYS)
    ? t('metricEditor.source.startDateAfterLatest', { date })
    : t('metricEditor.source.startDate', { date });
}

interface LinkSettingsProps {
  source: Source;
  editor: MetricEditor;
}

/** The unit choice of a new link, and the day on which the import starts. */
export function LinkSettings({
  source,
  editor,
}: LinkSettingsProps): ReactElement {
  const formatter = useFormatter();
  const unitLabel = formatter.t('metricEditor.source.unitChoice');
  const units = getCompatibleUnits(source.unit);
  return (
    <>
      {editor.isNewLink && units.length > 1 && (
        <Field label={unitLabel}>
          <SegmentedControl
            label={unitLabel}
            segments={units.map(unit => ({ value: unit, label: unit }))}
            value={editor.values.unit}
            onChange={unit => editor.updateValues({ unit })}
          />
        </Field>
      )}
      {editor.isNewLink && <UnitChangeBanner editor={editor} />}
      {editor.isNewLink && <AggregationBanner editor={editor} />}
      <Text variant="caption" color="textMuted">
        {describeImport(editor, formatter)}
      </Text>
    </>
  );
}

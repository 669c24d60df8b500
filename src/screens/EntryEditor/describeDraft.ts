import {
  aggregateByDay,
  getEntryDate,
  getRangeStatus,
  roundValue,
  valueSchema,
  type EntryTime,
  type LocalDate,
  type RangeStatus,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import { appendUnit } from '../../format/numberFormatter';
import type { RecordedDay, TrackedMetric } from '../../store/tracker';

/** The entry as the sheet holds it before Save. */
export interface EntryDraft {
  valueText: string;
  time: EntryTime;
  /** The stored entry that the draft replaces. */
  entryId: string | undefined;
}

interface DraftEffect {
  rangeStatus: RangeStatus;
  /** `Today 750 → 1,000 ml` or `Last value 74.2 kg` */
  contextText: string | null;
}

interface DraftDescription extends DraftEffect {
  /** `Read as 1234 kg`; null while the typed text already says that. */
  parsedText: string | null;
}

function findRecordedDay(
  recordedDays: Iterable<RecordedDay>,
  date: LocalDate,
): RecordedDay | undefined {
  for (const day of recordedDays) {
    if (day.date <= date) {
      return day.date === date ? day : undefined;
    }
  }
  return undefined;
}

/** Null unless the draft is combined with other entries into the day's value. */
function describeCombinedValue(
  value: number | null,
  { time, entryId }: EntryDraft,
  { metric, recordedDays }: TrackedMetric,
  { t, formatDay, formatNumber, formatValue }: Formatter,
): DraftEffect | null {
  const { aggregation, decimals } = metric;
  if (aggregation === 'last') {
    return null;
  }
  const day = findRecordedDay(recordedDays, getEntryDate(time));
  const otherEntries = day?.entries.filter(({ id }) => id !== entryId) ?? [];
  if (!day || otherEntries.length === 0) {
    return null;
  }

  const textKey = `entry.dailyValue.${aggregation}` as const;
  const dayText = formatDay(day.date);
  if (value === null) {
    const storedText = formatValue(day.value, metric);
    const contextText = t(textKey, { day: dayText, value: storedText });
    return { rangeStatus: 'none', contextText };
  }
  const draftEntry = { ...otherEntries[0], value };
  const [newDay] = aggregateByDay([...otherEntries, draftEntry], aggregation);
  const changeText = `${formatNumber(day.value, decimals)} → ${formatValue(newDay.value, metric)}`;
  return {
    rangeStatus: getRangeStatus(newDay.value, metric),
    contextText: t(textKey, { day: dayText, value: changeText }),
  };
}

function describeSingleValue(
  value: number | null,
  { entryId }: EntryDraft,
  { metric, dailyValues }: TrackedMetric,
  { t, formatDay, formatValue }: Formatter,
): DraftEffect {
  const rangeStatus =
    value === null ? 'none' : getRangeStatus(roundValue(value), metric);
  const [latest] = dailyValues;
  if (!latest || entryId !== undefined) {
    return { rangeStatus, contextText: null };
  }
  const latestText = formatValue(latest.value, metric);
  const contextText =
    metric.aggregation === 'sum'
      ? t('entry.dailyValue.sum', {
          day: formatDay(latest.date),
          value: latestText,
        })
      : t('entry.lastValue', { value: latestText });
  return { rangeStatus, contextText };
}

function describeParsedValue(
  value: number,
  valueText: string,
  unit: string,
  { t, formatInputText }: Formatter,
): string | null {
  const plainText = formatInputText(value);
  // `74.` and `74.50` are on the way to a number, and need no explanation.
  const isPlain =
    valueText.startsWith(plainText) &&
    /^[.,]?0*$/.test(valueText.slice(plainText.length));
  return isPlain
    ? null
    : t('entry.parsedValue', { value: appendUnit(plainText, unit) });
}

export function describeDraft(
  draft: EntryDraft,
  trackedMetric: TrackedMetric,
  formatter: Formatter,
): DraftDescription {
  const valueText = draft.valueText.trim();
  const { data: value = null } = valueSchema.safeParse(
    formatter.parseNumber(valueText),
  );
  const effect =
    describeCombinedValue(value, draft, trackedMetric, formatter) ??
    describeSingleValue(value, draft, trackedMetric, formatter);
  const { unit } = trackedMetric.metric;
  return {
    ...effect,
    parsedText:
      value === null
        ? null
        : describeParsedValue(value, valueText, unit, formatter),
  };
}

import {
  hasValidDuration,
  hasValidTarget,
  localDateSchema,
  shiftDate,
  type DailyHistory,
  type LocalDate,
  type MilestoneGoal,
} from '@rangeline/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createNumberTextSchema } from '../../components/form/numberTextSchema';
import type { Formatter } from '../../format/createFormatter';

const DEFAULT_DURATION_DAYS = 12 * 7;

interface MilestoneFormValues {
  targetValue: string;
  targetDate: LocalDate;
  startValue: string;
  startDate: LocalDate;
}

export type MilestoneForm = UseFormReturn<
  MilestoneFormValues,
  unknown,
  MilestoneGoal
>;

export function createMilestoneFormSchema(
  formatter: Formatter,
): z.ZodType<MilestoneGoal, MilestoneFormValues> {
  const numberTextSchema = createNumberTextSchema(formatter);
  return z
    .object({
      targetValue: numberTextSchema,
      targetDate: localDateSchema,
      startValue: numberTextSchema,
      startDate: localDateSchema,
    })
    .refine(hasValidTarget, {
      path: ['targetValue'],
      error: formatter.t('milestone.editor.sameValue'),
    })
    .refine(hasValidDuration, {
      path: ['targetDate'],
      error: formatter.t('milestone.editor.dateOrder'),
    });
}

/** A new milestone starts from the latest daily value. */
export function getMilestoneFormDefaults(
  milestone: MilestoneGoal | undefined,
  history: DailyHistory,
  { currentDate, formatInputText }: Formatter,
): MilestoneFormValues {
  if (milestone) {
    return {
      targetValue: formatInputText(milestone.targetValue),
      targetDate: milestone.targetDate,
      startValue: formatInputText(milestone.startValue),
      startDate: milestone.startDate,
    };
  }
  const [latest] = history;
  return {
    targetValue: '',
    targetDate: shiftDate(currentDate, DEFAULT_DURATION_DAYS),
    startValue: latest ? formatInputText(latest.value) : '',
    startDate: latest?.date ?? currentDate,
  };
}

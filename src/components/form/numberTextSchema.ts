import { valueSchema } from '@rangeline/core';
import { z } from 'zod';
import type { Formatter } from '../../format/createFormatter';

function parseValueText(
  text: string,
  context: z.RefinementCtx,
  formatter: Formatter,
): number {
  const { t } = formatter;
  const value = formatter.parseNumber(text);
  if (value === null) {
    context.addIssue(
      t('validation.numberInvalid', {
        example: formatter.formatInputText(72.5),
      }),
    );
    return z.NEVER;
  }
  if (!valueSchema.safeParse(value).success) {
    context.addIssue(t('validation.numberTooLarge'));
  }
  return value;
}

/** Converts a number field's text to a value within the limits. */
export function createNumberTextSchema(
  formatter: Formatter,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, formatter.t('validation.numberRequired'))
    .transform((text, context) => parseValueText(text, context, formatter));
}

/** `createNumberTextSchema` for a field whose empty text means null. */
export function createOptionalNumberTextSchema(
  formatter: Formatter,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) =>
      text === '' ? null : parseValueText(text, context, formatter),
    );
}

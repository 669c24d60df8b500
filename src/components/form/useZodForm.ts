import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateLengthIssue(
  issue: z.core.$ZodRawIssue,
  t: TFunction,
): string | undefined {
  switch (issue.code) {
    case 'too_small':
      return t('validation.required');
    case 'too_big':
      return t('validation.tooLong', { maximum: String(issue.maximum) });
    default:
      return undefined;
  }
}

/** A form that `schema` validates. The length limits of core's text fields are translated. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, {
      error: issue => translateLengthIssue(issue, t),
    }),
  });
}

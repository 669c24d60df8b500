import { DAY_MS, tokenRequestSchema, type Timestamp } from '@rangeline/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const LIFETIMES = ['month', 'quarter', 'year', 'unlimited'] as const;

const LIFETIME_DAYS = { month: 30, quarter: 90, year: 365 };

export const tokenFormSchema = tokenRequestSchema
  .omit({ expiresAt: true })
  .extend({ lifetime: z.enum(LIFETIMES) });

export type TokenFormValues = z.infer<typeof tokenFormSchema>;

export interface TokenFieldProps {
  control: Control<TokenFormValues>;
}

export function getExpiryTime(
  lifetime: TokenFormValues['lifetime'],
  now: Date,
): Timestamp | null {
  if (lifetime === 'unlimited') {
    return null;
  }
  return new Date(
    now.getTime() + LIFETIME_DAYS[lifetime] * DAY_MS,
  ).toISOString();
}

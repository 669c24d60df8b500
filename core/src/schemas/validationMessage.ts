import type { z } from 'zod';

/** Formats the first issue as `field: cause`, for developers and assistants. */
export function formatValidationError({ issues }: z.ZodError): string {
  const { path, message } = issues[0];
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}

import { z } from 'zod';

/** The body of every error response. The app translates `code`; `message` is for developers. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});

import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;

/** HTTP status by error code, for sign-in and for every endpoint that takes a session. */
export const ACCOUNT_ERROR_STATUSES = {
  invalid_request: 400,
  /** The code is wrong, expired, used or out of attempts. */
  invalid_code: 401,
  /** The session token is missing, unknown or expired. */
  unauthorized: 401,
  rate_limited: 429,
  mail_unavailable: 503,
} as const;

function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());

/** Accepts a code that was pasted with separators, such as `123 456`. */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Code must have ${SIGN_IN_CODE_LENGTH} digits`,
  );

const timeZoneSchema = z
  .string()
  .refine(isKnownTimeZone, 'Expected an IANA time zone, such as Europe/Berlin');

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
});

/** `POST /auth/request` → 204 */
export const signInCodeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/verify` */
export const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  timeZone: timeZoneSchema.nullish(),
});

export const signInResponseSchema = z.object({
  token: z.string(),
  account: accountSchema,
});

/** `PUT /account/time-zone` → 204 */
export const timeZoneRequestSchema = z.object({ timeZone: timeZoneSchema });

export type Account = z.infer<typeof accountSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;

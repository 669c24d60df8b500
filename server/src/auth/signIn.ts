import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInRequest,
  type SignInResponse,
} from '@rangeline/core';
import { upsertAccount } from '../account/accounts';
import type { ServerDependencies } from '../dependencies';
import { createHttpError } from '../http/HttpError';
import type { Mail } from '../mail/mailer';
import { createSession } from './sessions';
import {
  consumeSignInCode,
  issueSignInCode,
  withdrawSignInCode,
} from './signInCodes';

function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Rangeline sign-in code`,
    text: [
      `Enter this code in Rangeline to sign in: ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function sendSignInCode(
  dependencies: ServerDependencies,
  email: string,
): Promise<void> {
  const { mailer, logger } = dependencies;
  const code = await issueSignInCode(dependencies, email);
  try {
    await mailer.sendMail(createSignInMail(email, code));
  } catch (error) {
    // SMTP replies often quote the recipient.
    const reason = String(error).replaceAll(email, '[recipient]');
    logger.error({ reason }, 'Sign-in mail failed');
    await withdrawSignInCode(dependencies, email, code);
    throw createHttpError(
      'mail_unavailable',
      'The mail server did not accept the sign-in code',
    );
  }
}

/** Creates the account on its first sign-in. */
export async function signIn(
  dependencies: ServerDependencies,
  { email, code, timeZone }: SignInRequest,
): Promise<SignInResponse> {
  const { database, clock } = dependencies;
  if (!(await consumeSignInCode(dependencies, email, code))) {
    throw createHttpError(
      'invalid_code',
      'The code is wrong, expired, used or out of attempts',
    );
  }
  const accountId = await upsertAccount(database, email, timeZone ?? undefined);
  const token = await createSession(
    database,
    accountId,
    clock.getCurrentTime(),
  );
  return { token, account: { userId: accountId, email } };
}

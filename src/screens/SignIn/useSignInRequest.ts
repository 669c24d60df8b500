import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';

const TRANSLATED_ERROR_CODES = [
  'offline',
  'unreachable',
  'invalid_code',
  'rate_limited',
  'mail_unavailable',
] as const;

interface SignInRequest {
  isRunning: boolean;
  errorMessage: string | undefined;
  setErrorMessage(message: string | undefined): void;
  /** Does nothing while an earlier request is running. */
  runRequest(request: () => Promise<void>): Promise<void>;
}

export function useSignInRequest(): SignInRequest {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Autofill can report a code twice before the next render.
  const isLocked = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      const errorCode = TRANSLATED_ERROR_CODES.find(
        code => code === getErrorCode(error),
      );
      setErrorMessage(t(`account.errors.${errorCode ?? 'unknown'}`));
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { isRunning, errorMessage, setErrorMessage, runRequest };
}

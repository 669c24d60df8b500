import { SIGN_IN_CODE_LENGTH } from '@rangeline/core';

/** Typing or pasting after a wrong code replaces it. */
export function extractCode(inputText: string): string {
  const digits = inputText.replace(/\D/g, '');
  const isTypedAfterFullCode = digits.length === SIGN_IN_CODE_LENGTH + 1;
  return digits.slice(isTypedAfterFullCode ? -1 : -SIGN_IN_CODE_LENGTH);
}

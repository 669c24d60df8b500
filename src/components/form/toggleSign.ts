/** Phone number pads have no minus key, so every signed field has a button for this. */
export function toggleSign(numberText: string): string {
  const unsignedText = numberText.replace(/^\s*[-+\u2212\u2013]?/, '');
  const isNegative = /^\s*[-\u2212\u2013]/.test(numberText);
  return isNegative ? unsignedText : `-${unsignedText}`;
}

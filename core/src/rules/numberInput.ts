export type DecimalSeparator = '.' | ',';

// The code points of zero in the Arabic, Persian, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
// Groups of three (1,234,567) or the Indian pattern (12,34,567), with one separator throughout.
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const DIGITS = /^\d*$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

function normalizeCharacters(text: string): string {
  return Array.from(text, convertToAsciiDigit)
    .join('')
    .replace(/[\u200e\u200f\u061c]/g, '') // Text direction marks
    .replace(/[\u2212\u2013]/g, '-') // Minus sign and en dash
    .replace(/\u2019/g, "'") // Swiss group separator
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\s\u066c]/g, ' ') // No-break spaces and the Arabic group separator
    .trim();
}

function splitAtDecimalSeparator(
  unsignedText: string,
  decimalSeparator: DecimalSeparator,
): string[] {
  if (unsignedText.includes(decimalSeparator)) {
    return unsignedText.split(decimalSeparator);
  }
  const otherSeparator = decimalSeparator === '.' ? ',' : '.';
  return GROUPED_INTEGER.test(unsignedText)
    ? [unsignedText]
    : unsignedText.split(otherSeparator);
}

/**
 * Parses a typed or pasted number, or returns null. `decimalSeparator` is always
 * a decimal separator; the other one is too, unless it forms valid digit groups.
 */
export function parseNumberInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const signedText = normalizeCharacters(text);
  const unsignedText = signedText.replace(/^[+-] ?/, '');
  const parts = splitAtDecimalSeparator(unsignedText, decimalSeparator);
  const [integerPart, fractionPart = ''] = parts;

  const isValid =
    parts.length <= 2 &&
    integerPart + fractionPart !== '' &&
    (DIGITS.test(integerPart) || GROUPED_INTEGER.test(integerPart)) &&
    DIGITS.test(fractionPart);
  if (!isValid) {
    return null;
  }
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return signedText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
}

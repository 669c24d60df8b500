import {
  MAX_DECIMALS,
  parseNumberInput,
  memoizeByKey,
  roundValue,
  type Metric,
  type TargetRange,
} from '@rangeline/core';
import type { TFunction } from 'i18next';
import type { LocaleSettings } from '../platform/locale/DeviceLocale';

const MINUS_SIGN = '\u2212';

type DisplayOptions = Pick<Metric, 'decimals' | 'unit'>;

export interface NumberFormatter {
  /** `1,234.5`; `decimals` defaults to 0. */
  formatNumber(value: number, decimals?: number): string;
  /** `+50` */
  formatSignedNumber(value: number, decimals: number): string;
  /** `70` or `70.25`: the decimals that `value` has, from `minDecimals` to four. */
  formatExactNumber(value: number, minDecimals?: number): string;
  /** `74.2 kg` */
  formatValue(value: number, options: DisplayOptions): string;
  /** `1.1%` or `20%`, without a sign. */
  formatPercent(percent: number): string;
  /** `70–75 kg` or `8,000 steps or more`; null without a bound. */
  formatRange(metric: TargetRange & Pick<Metric, 'unit'>): string | null;
  /** `-1234.5`: text for an input field, which `parseNumber` reads back to four decimals. */
  formatInputText(value: number): string;
  parseNumber(text: string): number | null;
}

export function appendUnit(text: string, unit: string): string {
  return unit ? `${text} ${unit}` : text;
}

function countDecimals(value: number): number {
  const [, fraction = ''] = value.toFixed(MAX_DECIMALS).split('.');
  return fraction.replace(/0+$/, '').length;
}

/** Hermes on iOS would round a tie to the even digit, and show 72.5 as 72. */
function roundHalfUp(magnitude: number, decimals: number): number {
  const integerPart = Math.trunc(magnitude);
  const scale = 10 ** decimals;
  const scaledFraction = roundValue((magnitude - integerPart) * scale);
  return integerPart + Math.round(scaledFraction) / scale;
}

export function createNumberFormatter(
  { languageTag, decimalSeparator }: LocaleSettings,
  t: TFunction,
): NumberFormatter {
  const getNumberFormat = memoizeByKey(
    (decimals: number) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  const getPercentFormat = memoizeByKey(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, {
        style: 'percent',
        maximumFractionDigits,
      }),
  );

  // Hermes on iOS has no `signDisplay`, and a value that rounds to 0 must show no sign.
  function formatWithSign(
    value: number,
    decimals: number,
    positiveSign: string,
  ): string {
    const numberFormat = getNumberFormat(decimals);
    const digits = numberFormat.format(roundHalfUp(Math.abs(value), decimals));
    if (digits === numberFormat.format(0)) {
      return digits;
    }
    return (value < 0 ? MINUS_SIGN : positiveSign) + digits;
  }

  function formatNumber(value: number, decimals: number = 0): string {
    return formatWithSign(value, decimals, '');
  }

  function formatExactNumber(value: number, minDecimals: number = 0): string {
    return formatNumber(value, Math.max(countDecimals(value), minDecimals));
  }

  return {
    formatNumber,
    formatExactNumber,
    formatSignedNumber: (value, decimals) =>
      formatWithSign(value, decimals, '+'),
    formatValue: (value, { decimals, unit }) =>
      appendUnit(formatNumber(value, decimals), unit),
    formatPercent(percent) {
      const magnitude = Math.abs(percent);
      const decimals = magnitude < 10 ? 1 : 0;
      const fraction = roundHalfUp(magnitude, decimals) / 100;
      return getPercentFormat(decimals).format(fraction);
    },
    formatRange({ rangeMin, rangeMax, unit }) {
      if (rangeMax === null) {
        return rangeMin === null
          ? null
          : t('reading.range.atLeast', {
              min: appendUnit(formatExactNumber(rangeMin), unit),
            });
      }
      const max = appendUnit(formatExactNumber(rangeMax), unit);
      if (rangeMin === null) {
        return t('reading.range.atMost', { max });
      }
      if (rangeMin === rangeMax) {
        return max;
      }
      const key = rangeMin < 0 ? 'betweenSigned' : 'between';
      return t(`reading.range.${key}`, {
        min: formatExactNumber(rangeMin),
        max,
      });
    },
    formatInputText: value =>
      value.toFixed(countDecimals(value)).replace('.', decimalSeparator),
    parseNumber: text => parseNumberInput(text, decimalSeparator),
  };
}

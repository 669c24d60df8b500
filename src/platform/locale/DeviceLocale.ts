import type { DecimalSeparator } from '@rangeline/core';

export interface LocaleSettings {
  /** The BCP 47 tag that numbers and dates follow, such as `de-DE`. */
  languageTag: string;
  /** The user's languages as ISO 639 codes, the preferred one first. */
  languageCodes: string[];
  /** The separator on the number keypad. */
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  /** The region's ISO 4217 code, such as `EUR`. */
  currencyCode: string;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
}

export interface DeviceLocale {
  /** Reads the settings anew, since they can change while the app runs. */
  getSettings(): LocaleSettings;
}

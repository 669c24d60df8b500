import type { DecimalSeparator } from '@rangeline/core';

export interface LocaleSettings {
  /** The BCP 47 tag that numbers and dates follow, such as `de-DE`. */
  languageTag: string;
  /** The user's languages as ISO 639 codes, the preferred one first. */
  languageCodes: string[];
  /** From the device, since the user can choose separators apart from the region. */
  decimalSeparator: DecimalSeparator;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
}

export interface DeviceLocale {
  /** Reads the settings anew, since they can change while the app runs. */
  getSettings(): LocaleSettings;
}

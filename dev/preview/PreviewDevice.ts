import type { RowSet } from '@rangeline/core';
import type { DevDevice } from '../panel/DevDevice';
import type { DataSetName } from '../sampleData';

export interface DeviceSettings {
  backendUrl: string;
  /** Draws a status bar and a home indicator, and reports their safe-area insets. */
  hasSystemBars: boolean;
  /** Added to the system time. */
  clockOffsetMs?: number;
  /** Stored before the first launch. */
  dataSet?: DataSetName;
  /** Stored before the first launch, after `dataSet`. */
  rows?: Partial<RowSet>;
}

/** The running app of a page, for the dev panel and the Chromium tests. */
export interface PreviewDevice extends DevDevice {
  fakes: Required<DevDevice['fakes']>;
  /** Resolves when IndexedDB has every write so far. */
  flushStorage(): Promise<void>;
}

/** Dispatched on a device's iframe each time its `previewDevice` is set. */
export const DEVICE_START_EVENT = 'devicestart';

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    deviceSettings?: Partial<DeviceSettings>;
    previewDevice?: PreviewDevice;
  }
}

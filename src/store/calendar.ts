import { getZonedDate, type LocalDate } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { LocaleSettings } from '../platform/locale/DeviceLocale';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/Unsubscribe';

const MINUTE_MS = 60_000;

export interface CalendarState {
  /** Updated once a minute; read `platform.clock` for the exact time. */
  currentTime: Date;
  currentDate: LocalDate;
  localeSettings: LocaleSettings;
}

/** Follows the device's date, time zone and locale while the app runs. */
export interface Calendar {
  store: StoreApi<CalendarState>;
  start(): Unsubscribe;
}

export function createCalendar({
  clock,
  locale,
  lifecycle,
}: Platform): Calendar {
  function readState(): CalendarState {
    const currentTime = clock.getCurrentTime();
    const localeSettings = locale.getSettings();
    const currentDate = getZonedDate(currentTime, localeSettings.timeZone);
    return { currentTime, currentDate, localeSettings };
  }

  const store = createStore(readState);

  function refreshState(): void {
    const state = readState();
    const previousSettings = store.getState().localeSettings;
    // Equal settings keep their identity, or every screen would re-render each minute.
    if (
      JSON.stringify(state.localeSettings) === JSON.stringify(previousSettings)
    ) {
      state.localeSettings = previousSettings;
    }
    store.setState(state);
  }

  return {
    store,
    start() {
      let timer: ReturnType<typeof setTimeout>;
      function refreshEveryMinute(): void {
        refreshState();
        const elapsedMs = clock.getCurrentTime().getTime() % MINUTE_MS;
        timer = setTimeout(refreshEveryMinute, MINUTE_MS - elapsedMs);
      }

      refreshEveryMinute();
      const unsubscribe = lifecycle.onForeground(refreshState);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}

import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { createSnapshotBuilder, type SnapshotBuilder } from './snapshotBuilder';

const REFRESH_DEBOUNCE_MS = 1000;

/** Writes the widgets' snapshot after start-up, and once after each batch of changes. */
export function startWidgetRefresh(services: DeviceServices): Unsubscribe {
  const { tracker, localization } = services;
  const { lifecycle, widgets } = services.platform;
  let builder: SnapshotBuilder | null = null;
  let isStale = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getBuilder(): SnapshotBuilder {
    builder ??= createSnapshotBuilder(services);
    return builder;
  }

  async function refreshIfStale(): Promise<void> {
    if (!isStale) {
      return;
    }
    isStale = false;
    try {
      await widgets.writeSnapshot(JSON.stringify(getBuilder().buildSnapshot()));
    } catch {
      // Widgets keep their last snapshot. The next change, or leaving the app, retries.
      isStale = true;
    }
  }

  // Yields between batches, so that many metrics do not block the UI.
  function refreshInBatches(): void {
    const hasMoreBatches = getBuilder().prepareBatch();
    if (hasMoreBatches) {
      timer = setTimeout(refreshInBatches, 0);
    } else {
      refreshIfStale();
    }
  }

  function scheduleRefresh(): void {
    isStale = true;
    clearTimeout(timer);
    if (lifecycle.isForeground()) {
      timer = setTimeout(refreshInBatches, REFRESH_DEBOUNCE_MS);
    } else {
      // The system suspends timers in the background.
      refreshIfStale();
    }
  }

  const stopFunctions = [
    tracker.store.subscribe(scheduleRefresh),
    localization.store.subscribe(() => {
      builder = null;
      scheduleRefresh();
    }),
    lifecycle.onBackground(refreshIfStale),
    () => clearTimeout(timer),
  ];
  scheduleRefresh();
  return () => stopFunctions.forEach(stopListener => stopListener());
}

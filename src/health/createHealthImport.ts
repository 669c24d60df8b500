import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { findHealthType, type HealthLink } from './healthLink';
import { createImportRunner } from './importRunner';
import { createLinkRegistry, type HealthImportState } from './linkRegistry';

/** Imports the health store's data into the metrics that are linked on this device. */
export interface HealthImport {
  store: StoreApi<HealthImportState>;
  /**
   * Links a metric whose source is a health type, asks for access to that type and
   * imports its history. Rejects when the link cannot be stored.
   */
  linkMetric(metricId: string): Promise<void>;
  /** Asks for access again, and imports. */
  retryImport(metricId: string): Promise<void>;
  /** Never rejects: each link's status has its outcome. */
  importAll(): Promise<void>;
  /** Writes nothing, not even from a read in progress, until the returned function is called. */
  pauseImports(): () => void;
  /** Imports now and on every return to the foreground. */
  start(): Unsubscribe;
}

export function createHealthImport(device: DeviceServices): HealthImport {
  const { platform, repositories, tracker } = device;
  const { health, lifecycle } = platform;
  const links = createLinkRegistry(device);
  const runner = createImportRunner(device, links);
  let isPaused = false;
  let isStopped = false;

  function canWrite(): boolean {
    return !isPaused && !isStopped;
  }

  async function refreshAvailability(): Promise<boolean> {
    const availability = await health
      .checkAvailability()
      .catch(() => 'unavailable' as const);
    links.store.setState({ availability });
    return availability === 'available';
  }

  // In the background Health Connect refuses reads, and a locked iPhone returns empty totals.
  async function importLink({ id }: HealthLink): Promise<void> {
    if (canWrite() && lifecycle.isForeground()) {
      await runner.importMetric(id);
    }
  }

  function removeStaleLinks(): void {
    if (canWrite()) {
      links.removeStaleLinks();
    }
  }

  async function importAll(): Promise<void> {
    removeStaleLinks();
    if (await refreshAvailability()) {
      await Promise.all(links.listLinks().map(importLink));
    }
  }

  async function requestAccessAndImport(metricId: string): Promise<void> {
    const link = links.findLink(metricId);
    if (!link || !(await refreshAvailability())) {
      return;
    }
    try {
      await health.requestAccess(link.healthType);
      await importLink(link);
    } catch {
      links.updateStatus(metricId, { state: 'failed' });
    }
  }

  return {
    store: links.store,
    importAll,

    async linkMetric(metricId) {
      const healthType = findHealthType(repositories.metrics.getRow(metricId));
      if (!healthType) {
        throw new Error(`The source of metric ${metricId} is no health type`);
      }
      runner.cancelImport(metricId);
      links.saveLink(
        { id: metricId, healthType, lastImportedAt: null, checkpoint: null },
        'importing',
      );
      await requestAccessAndImport(metricId);
    },

    retryImport(metricId) {
      links.updateStatus(metricId, { state: 'importing', progressFraction: 0 });
      return requestAccessAndImport(metricId);
    },

    pauseImports() {
      isPaused = true;
      runner.cancelAll();
      return () => {
        isPaused = false;
        importAll();
      };
    },

    start() {
      isStopped = false;
      importAll();
      const subscriptions = [
        lifecycle.onForeground(importAll),
        lifecycle.onBackground(runner.cancelAll),
        // Deferred, because removing a link can write to the tracker that is publishing.
        tracker.store.subscribe(() => Promise.resolve().then(removeStaleLinks)),
      ];
      return () => {
        isStopped = true;
        runner.cancelAll();
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}

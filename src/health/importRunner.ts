import type { DeviceServices } from '../services/createDeviceServices';
import type { LinkRegistry } from './linkRegistry';
import { runImport } from './runImport';

interface ActiveRun {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs at most one import for each metric. */
interface ImportRunner {
  /** Joins the metric's running import, if there is one. Never rejects. */
  importMetric(metricId: string): Promise<void>;
  cancelImport(metricId: string): void;
  cancelAll(): void;
}

export function createImportRunner(
  device: DeviceServices,
  links: LinkRegistry,
): ImportRunner {
  const runsByMetricId = new Map<string, ActiveRun>();

  function cancelImport(metricId: string): void {
    runsByMetricId.get(metricId)?.controller.abort();
    runsByMetricId.delete(metricId);
  }

  return {
    async importMetric(metricId) {
      const link = links.findLink(metricId);
      if (link && !runsByMetricId.has(metricId)) {
        const controller = new AbortController();
        const { signal } = controller;
        const completion = runImport({ device, links, link, signal }).then(
          () => {
            // After a cancellation, the map can hold a newer run.
            if (!signal.aborted) {
              runsByMetricId.delete(metricId);
            }
          },
        );
        runsByMetricId.set(metricId, { controller, completion });
      }
      await runsByMetricId.get(metricId)?.completion;
    },
    cancelImport,
    cancelAll: () => [...runsByMetricId.keys()].forEach(cancelImport),
  };
}

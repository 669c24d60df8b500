import type { Metric, Timestamp } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { HealthAvailability } from '../platform/health/HealthStore';
import type { DeviceServices } from '../services/createDeviceServices';
import { createRecordRepository } from '../storage/recordRepository';
import { selectTrackedMetric } from '../store/tracker';
import { deleteSupersededEntries } from './healthEntries';
import {
  findHealthType,
  healthLinkSchema,
  type HealthLink,
} from './healthLink';

type ImportOutcome =
  'imported' | 'noAccess' | 'noAccessOrData' | 'noData' | 'failed';

export interface LinkStatus {
  /** A short import keeps the previous outcome, so that tiles do not flicker at each launch. */
  state: ImportOutcome | 'importing';
  /** From 0 to 1, while `state` is `importing`. */
  progressFraction: number;
  /** Null until an import finds data. */
  lastImportedAt: Timestamp | null;
}

export interface HealthImportState {
  availability: HealthAvailability;
  /** Has a status for each link of this device. */
  statusesByMetricId: ReadonlyMap<string, LinkStatus>;
}

/** This device's links, and their statuses for the UI. */
export interface LinkRegistry {
  store: StoreApi<HealthImportState>;
  listLinks(): HealthLink[];
  findLink(metricId: string): HealthLink | undefined;
  /** Undefined once the metric is deleted or has another source. */
  findLinkedMetric(link: HealthLink): Metric | undefined;
  saveLink(link: HealthLink, state: LinkStatus['state']): void;
  updateStatus(metricId: string, changes: Partial<LinkStatus>): void;
  removeStaleLinks(): void;
}

function createStatus(
  { lastImportedAt, checkpoint }: HealthLink,
  state: LinkStatus['state'] = lastImportedAt ? 'imported' : 'importing',
): LinkStatus {
  return {
    state,
    progressFraction: 0,
    lastImportedAt: checkpoint ? lastImportedAt : null,
  };
}

export function createLinkRegistry(device: DeviceServices): LinkRegistry {
  const { recordStorage, tracker } = device;
  const repository = createRecordRepository(
    recordStorage,
    'healthLinks',
    healthLinkSchema,
  );
  const statuses = new Map(
    repository.listRows().map(link => [link.id, createStatus(link)]),
  );
  const store = createStore<HealthImportState>(() => ({
    availability: 'available',
    statusesByMetricId: new Map(statuses),
  }));

  function publishStatuses(): void {
    store.setState({ statusesByMetricId: new Map(statuses) });
  }

  function findLinkedMetric(link: HealthLink): Metric | undefined {
    const metric = selectTrackedMetric(
      tracker.store.getState(),
      link.id,
    )?.metric;
    return metric && findHealthType(metric) === link.healthType
      ? metric
      : undefined;
  }

  function removeLink({ id, healthType }: HealthLink): void {
    const trackedMetric = selectTrackedMetric(tracker.store.getState(), id);
    if (trackedMetric) {
      deleteSupersededEntries(device, trackedMetric, healthType);
    }
    repository.removeRow(id);
    statuses.delete(id);
    publishStatuses();
  }

  return {
    store,
    listLinks: repository.listRows,
    findLink: repository.findRow,
    findLinkedMetric,
    saveLink(link, state) {
      repository.saveRow(link);
      statuses.set(link.id, createStatus(link, state));
      publishStatuses();
    },
    updateStatus(metricId, changes) {
      const status = statuses.get(metricId);
      if (status) {
        statuses.set(metricId, { ...status, ...changes });
        publishStatuses();
      }
    },
    removeStaleLinks() {
      try {
        repository
          .listRows()
          .filter(link => !findLinkedMetric(link))
          .forEach(removeLink);
      } catch {
        // A stale link imports nothing, and the next call repeats the failed write.
      }
    },
  };
}

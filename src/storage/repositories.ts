import {
  dashboardSchema,
  metricSchema,
  milestoneSchema,
  type Dashboard,
  type Metric,
  type Milestone,
} from '@rangeline/core';
import { createEntryRepository, type EntryRepository } from './entryRepository';
import type { JsonStorage } from './jsonStorage';
import {
  createRecordRepository,
  type RecordRepository,
} from './recordRepository';

/** The synced tables. Write through `Tracker`, so that the stores and the queue follow. */
export interface Repositories {
  dashboards: RecordRepository<Dashboard>;
  metrics: RecordRepository<Metric>;
  milestones: RecordRepository<Milestone>;
  entries: EntryRepository;
}

export function createRepositories(
  recordStorage: JsonStorage,
  entryStorage: JsonStorage,
): Repositories {
  return {
    dashboards: createRecordRepository(
      recordStorage,
      'dashboards',
      dashboardSchema,
    ),
    metrics: createRecordRepository(recordStorage, 'metrics', metricSchema),
    milestones: createRecordRepository(
      recordStorage,
      'milestones',
      milestoneSchema,
    ),
    entries: createEntryRepository(entryStorage),
  };
}

import type { StoreApi } from 'zustand';
import type { Clock } from '../../platform/clock/Clock';
import type { Repositories } from '../../storage/repositories';
import type { RowWriter } from './rowWriter';
import type { TrackerState } from './trackerState';

export interface ActionContext {
  store: StoreApi<TrackerState>;
  repositories: Repositories;
  writer: RowWriter;
  clock: Clock;
}

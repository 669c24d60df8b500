import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import type { SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  return useStore(useServices().sync.store);
}

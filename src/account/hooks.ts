import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import {
  getAccessLevel,
  type AccessLevel,
  type AccountState,
} from './accountState';

export function useAccountState(): AccountState {
  return useStore(useServices().session.store);
}

export function useAccessLevel(): AccessLevel {
  return useStore(useServices().session.store, getAccessLevel);
}

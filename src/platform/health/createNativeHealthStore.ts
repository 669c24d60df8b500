import { Platform } from 'react-native';
import { createAppleHealthStore } from './createAppleHealthStore';
import type { HealthStore } from './HealthStore';

export function createNativeHealthStore(): HealthStore {
  if (Platform.OS === 'ios') {
    return createAppleHealthStore();
  }
  // A static import would load react-native-health-connect on iOS too, where its
  // lookup of the Android TurboModule can throw.
  const adapter: typeof import('./createHealthConnectStore') = require('./createHealthConnectStore');
  return adapter.createHealthConnectStore();
}

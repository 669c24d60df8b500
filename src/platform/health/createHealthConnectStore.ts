import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthStore, HealthType } from './HealthStore';
import { readHealthConnectSamples } from './readHealthConnectSamples';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES: Record<HealthType, RecordType[]> = {
  steps: ['Steps'],
  weight: ['Weight'],
  restingHeartRate: ['RestingHeartRate'],
  sleep: ['SleepSession'],
  activeCalories: ['ActiveCaloriesBurned'],
  workouts: ['ExerciseSession', 'ActiveCaloriesBurned'],
};

export function createHealthConnectStore(): HealthStore {
  return {
    kind: 'healthConnect',

    async checkAvailability() {
      switch (await getSdkStatus()) {
        case SdkAvailabilityStatus.SDK_AVAILABLE:
          await initialize();
          return 'available';
        case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
          return 'updateRequired';
        default:
          return 'unavailable';
      }
    },

    async requestAccess(healthType) {
      await requestPermission([
        ...RECORD_TYPES[healthType].map<Permission>(recordType => ({
          accessType: 'read',
          recordType,
        })),
        // Without it, history ends 30 days before the grant. It is never reported as granted.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    },

    async checkAccess(healthType) {
      const readableTypes = (await getGrantedPermissions())
        .filter(({ accessType }) => accessType === 'read')
        .map(({ recordType }) => recordType);
      const isGranted = RECORD_TYPES[healthType].every(recordType =>
        readableTypes.includes(recordType),
      );
      return isGranted ? 'granted' : 'denied';
    },

    readSamples: readHealthConnectSamples,
    openSettings: async () => openHealthConnectSettings(),
    openUpdatePage: () => Linking.openURL(PLAY_STORE_URL),
  };
}

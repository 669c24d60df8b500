import type { Clock } from '../../src/platform/clock/Clock';
import type {
  HealthAvailability,
  HealthQuery,
  HealthSample,
  HealthStore,
  HealthStoreKind,
  HealthType,
} from '../../src/platform/health/HealthStore';
import type { KeyValueStorage } from '../../src/platform/storage/KeyValueStorage';
import { createFakeKeyValueStorage } from './createFakeStorage';
import { generateHealthSamples } from './generateHealthSamples';

const SETTINGS_KEY = 'healthStore';

export interface FakeHealthSettings {
  /** As on a phone, `appleHealth` hides a denial and `healthConnect` reports it. */
  kind: HealthStoreKind;
  availability: HealthAvailability;
  deniedTypes: readonly HealthType[];
  failingTypes: readonly HealthType[];
  hasGeneratedSamples: boolean;
  addedSamples: Partial<Record<HealthType, HealthSample[]>>;
}

const DEFAULT_SETTINGS: FakeHealthSettings = {
  kind: 'healthConnect',
  availability: 'available',
  deniedTypes: [],
  failingTypes: [],
  hasGeneratedSamples: true,
  addedSamples: {},
};

export interface FakeHealthStore extends HealthStore {
  requestedTypes: HealthType[];
  queries: HealthQuery[];
  openedPages: ('settings' | 'update')[];
  getSettings(): FakeHealthSettings;
  updateSettings(changes: Partial<FakeHealthSettings>): void;
  addSample(healthType: HealthType, sample: HealthSample): void;
  /** Lets `readCount` more reads finish; later ones wait for `releaseReads`. */
  holdReads(readCount: number): void;
  releaseReads(): void;
}

/** `readDelayMs` makes an import slow enough to watch. */
export function createFakeHealthStore(
  clock: Clock,
  storage: KeyValueStorage = createFakeKeyValueStorage(),
  readDelayMs: number = 0,
): FakeHealthStore {
  const requestedTypes: HealthType[] = [];
  const queries: HealthQuery[] = [];
  const openedPages: FakeHealthStore['openedPages'] = [];
  const heldReads: (() => void)[] = [];
  let readLimit = Infinity;
  let settings: FakeHealthSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(storage.getString(SETTINGS_KEY) ?? '{}'),
  };

  function updateSettings(changes: Partial<FakeHealthSettings>): void {
    settings = { ...settings, ...changes };
    storage.setString(SETTINGS_KEY, JSON.stringify(settings));
  }

  function listSamples(
    healthType: HealthType,
    query: HealthQuery,
  ): HealthSample[] {
    const addedSamples = (settings.addedSamples[healthType] ?? []).filter(
      ({ startMs }) => startMs >= query.startMs && startMs < query.endMs,
    );
    return settings.hasGeneratedSamples
      ? [
          ...generateHealthSamples(healthType, query, clock.getCurrentTime()),
          ...addedSamples,
        ]
      : addedSamples;
  }

  return {
    get kind() {
      return settings.kind;
    },
    checkAvailability: async () => settings.availability,
    async requestAccess(healthType) {
      requestedTypes.push(healthType);
    },
    async checkAccess(healthType) {
      if (settings.kind === 'appleHealth') {
        return 'unknown';
      }
      return settings.deniedTypes.includes(healthType) ? 'denied' : 'granted';
    },
    async readSamples(healthType, query) {
      queries.push(query);
      if (queries.length > readLimit) {
        await new Promise<void>(resolve => heldReads.push(resolve));
      }
      if (readDelayMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, readDelayMs));
      }
      if (settings.failingTypes.includes(healthType)) {
        throw new Error(
          `The fake health store is switched to fail for ${healthType}`,
        );
      }
      return settings.deniedTypes.includes(healthType)
        ? []
        : listSamples(healthType, query);
    },
    async openSettings() {
      openedPages.push('settings');
    },
    async openUpdatePage() {
      openedPages.push('update');
    },
    requestedTypes,
    queries,
    openedPages,
    getSettings: () => settings,
    updateSettings,
    addSample(healthType, sample) {
      const { addedSamples } = settings;
      const samples = [...(addedSamples[healthType] ?? []), sample];
      updateSettings({
        addedSamples: { ...addedSamples, [healthType]: samples },
      });
    },
    holdReads(readCount) {
      readLimit = queries.length + readCount;
    },
    releaseReads() {
      readLimit = Infinity;
      heldReads.splice(0).forEach(resumeRead => resumeRead());
    },
  };
}

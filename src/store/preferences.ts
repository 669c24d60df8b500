import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { JsonStorage } from '../storage/jsonStorage';

const PREFERENCES_KEY = 'preferences';

const preferenceValuesSchema = z.object({
  language: z.enum(['system', 'en', 'de']).default('system'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export type PreferenceValues = z.infer<typeof preferenceValuesSchema>;

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  updatePreferences(changes: Partial<PreferenceValues>): void;
}

export function createPreferences(storage: JsonStorage): Preferences {
  const store = createStore(
    () =>
      storage.readValue(PREFERENCES_KEY, preferenceValuesSchema) ??
      preferenceValuesSchema.parse({}),
  );
  return {
    store,
    updatePreferences(changes) {
      storage.writeValue(PREFERENCES_KEY, { ...store.getState(), ...changes });
      store.setState(changes);
    },
  };
}

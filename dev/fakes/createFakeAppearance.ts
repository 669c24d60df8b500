import type { SystemAppearance } from '../../src/platform/appearance/SystemAppearance';

export interface FakeAppearance extends SystemAppearance {
  getScheme(): string;
}

export function createFakeAppearance(): FakeAppearance {
  let currentScheme = 'system';
  return {
    getScheme: () => currentScheme,
    setScheme(scheme) {
      currentScheme = scheme;
    },
  };
}

import type { Files } from '../../src/platform/files/Files';

export type FakeFiles = Files;

export function createFakeFiles(): FakeFiles {
  return {};
}

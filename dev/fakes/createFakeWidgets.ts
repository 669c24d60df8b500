import type { Widgets } from '../../src/platform/widgets/Widgets';

export interface FakeWidgets extends Widgets {
  snapshots: string[];
}

export function createFakeWidgets(): FakeWidgets {
  const snapshots: string[] = [];
  return {
    snapshots,
    async writeSnapshot(snapshotJson) {
      snapshots.push(snapshotJson);
    },
  };
}

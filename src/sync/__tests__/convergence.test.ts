import {
  TABLE_NAMES,
  winsConflict,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import fc from 'fast-check';
import type { FakeServer } from '../../../dev/fakes/server/createFakeServer';
import {
  createSyncFixture,
  flushPromises,
  launchDevice,
  type SyncDevice,
} from '../../../test/fixtures/createSyncFixture';
import { EDITS } from './randomEdits';

const SKEWED_TIMES = [
  '2027-01-09T09:41:00.000Z',
  '2027-01-09T09:41:00.002Z',
  '2024-05-01T00:00:00.000Z',
];

const FAULTS = {
  none: () => {},
  unavailable: (server: FakeServer) => server.failWithStatus(503),
  lostResponse: (server: FakeServer) => server.loseResponses(),
  slowResponse: (server: FakeServer) => server.holdResponses(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.nat(2),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  choice: fc.nat(1000),
  /** Without a fault, the edit is made between cycles; with one, during a cycle. */
  faultName: fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }),
  isRestarted: fc.boolean(),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function flattenRows(rows: Partial<RowSet>): SyncedRow[] {
  return TABLE_NAMES.flatMap<SyncedRow>(table => rows[table] ?? []);
}

function indexRows(rows: RowSet) {
  return Object.fromEntries(flattenRows(rows).map(row => [row.id, row]));
}

function listDeviceRows({ repositories }: SyncDevice): RowSet {
  const { dashboards, metrics, milestones, entries } = repositories;
  return {
    dashboards: dashboards.listRows(),
    metrics: metrics.listRows(),
    milestones: milestones.listRows(),
    entries: metrics
      .listRows()
      .flatMap(({ id }) =>
        entries.listMonths(id).flatMap(month => entries.readMonth(id, month)),
      ),
  };
}

/** Returns the device's rows right after the edit. */
async function runStep(device: SyncDevice, server: FakeServer, step: Step) {
  device.platform.clock.advanceTime(step.elapsedMs);
  if (step.faultName) {
    FAULTS[step.faultName](server);
    device.sync.syncNow();
    await flushPromises();
  }
  EDITS[step.editName](device, step.choice);
  const rows = listDeviceRows(device);
  if (step.isRestarted) {
    await device.sync.pauseSync();
  }
  server.recover();
  await flushPromises();
  return rows;
}

async function checkConvergence(steps: Step[]) {
  const { server, account, addDevice } = await createSyncFixture();
  const devices: SyncDevice[] = [];
  for (const time of SKEWED_TIMES) {
    devices.push(await addDevice(time));
  }

  const writtenVersions: SyncedRow[] = [];
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    writtenVersions.push(...flattenRows(await runStep(device, server, step)));
    if (step.isRestarted) {
      devices[step.deviceIndex] = launchDevice(device.platform);
    }
  }
  for (const device of [...devices, ...devices]) {
    await device.sync.syncNow();
  }

  const serverRows = indexRows(account.listRows());
  const lostVersions = writtenVersions.filter(
    version =>
      !serverRows[version.id] || winsConflict(version, serverRows[version.id]),
  );
  expect(lostVersions).toEqual([]);
  for (const deviceRows of devices.map(listDeviceRows)) {
    expect(indexRows(deviceRows)).toEqual(serverRows);
    expect(flattenRows(deviceRows)).toHaveLength(
      Object.keys(serverRows).length,
    );
  }
}

it('ends with the winning version of each row, once, on all three devices', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
    seed: 20270109,
    numRuns: 60,
  });
}, 180_000);

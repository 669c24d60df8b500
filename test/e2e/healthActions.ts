import type { FakeHealthSettings } from '../../dev/fakes/createFakeHealthStore';
import type { Device } from './harness';

/** Changes the fake store and imports, as on a return from the health app. */
export async function changeHealthStore(
  device: Device,
  changes: Partial<FakeHealthSettings>,
): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(({ fakes, services }, settings) => {
    fakes.health.updateSettings(settings);
    return services.healthImport.importAll();
  }, changes);
}

export async function holdHealthReads(
  device: Device,
  readCount: number,
): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ fakes }, count) => fakes.health.holdReads(count),
    readCount,
  );
}

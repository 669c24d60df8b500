import type { Services } from '../../src/services/createServices';
import type { FakeBilling } from '../fakes/createFakeBilling';
import type { FakeHealthStore } from '../fakes/createFakeHealthStore';
import type { FakeLifecycle } from '../fakes/createFakeLifecycle';
import type { FakeLinks } from '../fakes/createFakeLinks';
import type { FakeNetwork } from '../fakes/createFakeNetwork';
import type { FakeNotifications } from '../fakes/createFakeNotifications';
import type { FakeWidgets } from '../fakes/createFakeWidgets';

/** The optional stand-ins exist only in the preview; a phone uses its real adapters. */
interface DevFakes {
  billing: FakeBilling;
  health: FakeHealthStore;
  lifecycle?: FakeLifecycle;
  links?: FakeLinks;
  network?: FakeNetwork;
  notifications?: FakeNotifications;
  widgets?: FakeWidgets;
}

/** A running app, as a dev entry point hands it to the dev panel. */
export interface DevDevice {
  services: Services;
  fakes: DevFakes;
  backendUrl: string;
  restartApp(): Promise<void>;
  /** Erases the device and restarts the app, as after a fresh install. */
  resetDevice(): Promise<void>;
}

export interface SectionProps {
  device: DevDevice;
}

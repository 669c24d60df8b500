import type { ServerDependencies } from '../../server/src/dependencies';
import type { FakeProviders } from '../providers/startFakeProviders';
import type { FakeMailServer } from './fakeMailServer';
import type { FakeStore } from './fakeStore';

/** The server's dependencies and the stand-ins behind them. */
export interface DevServices {
  dependencies: ServerDependencies;
  mailServer: FakeMailServer;
  fakeStore: FakeStore;
  fakeProviders: FakeProviders;
}

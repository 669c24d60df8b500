import { readEnvironment } from '../server/src/config';
import type { DevSettings } from './devSettings';
import { getDatabaseUrl } from './server/databases';
import { startDevBackend, type DevBackend } from './server/startDevBackend';

/** Starts the backend on the development database. */
export async function startConfiguredBackend({
  host,
  backendPort,
}: DevSettings): Promise<DevBackend> {
  const { API_BASE_URL, LOG_LEVEL } = readEnvironment();
  return startDevBackend({
    databaseUrl: getDatabaseUrl(),
    host,
    port: backendPort,
    env: { LOG_LEVEL, PUBLIC_URL: API_BASE_URL },
  });
}

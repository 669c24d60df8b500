import { systemClock } from './clock';
import { loadConfig, readEnvironment } from './config';
import { loadConnectionSettings } from './connections';
import type { ServerDependencies } from './dependencies';
import { createLogger } from './logger';
import { openDependencies } from './openDependencies';
import { loadReceiptVerifiers } from './subscription/loadReceiptVerifiers';

export async function openProductionDependencies(): Promise<ServerDependencies> {
  const env = readEnvironment();
  const config = loadConfig(env);
  const logger = createLogger(config.LOG_LEVEL);
  const receiptVerifiers = loadReceiptVerifiers(env, systemClock);
  if (Object.keys(receiptVerifiers).length === 0) {
    logger.warn('No store is configured, so no receipt can be verified');
  }
  return openDependencies({
    config,
    clock: systemClock,
    logger,
    receiptVerifiers,
    connectionSettings: await loadConnectionSettings(env),
  });
}

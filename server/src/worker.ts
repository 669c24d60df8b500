import { startWorkers } from './jobs/startWorkers';
import { closeDependencies } from './openDependencies';
import { openProductionDependencies } from './productionDependencies';
import { runProcess } from './runProcess';

await runProcess(async () => {
  const dependencies = await openProductionDependencies();
  const stopWorkers = await startWorkers(dependencies);
  dependencies.logger.info('Worker started');
  return async () => {
    await stopWorkers();
    await closeDependencies(dependencies);
  };
});

import { buildServer } from './buildServer';
import { startWorkers } from './jobs/startWorkers';
import { closeDependencies } from './openDependencies';
import { openProductionDependencies } from './productionDependencies';
import { runProcess } from './runProcess';

await runProcess(async () => {
  const dependencies = await openProductionDependencies();
  const { HOST, PORT, RUN_WORKERS } = dependencies.config;
  const app = await buildServer(dependencies);
  const stopWorkers = RUN_WORKERS ? await startWorkers(dependencies) : null;
  await app.listen({ host: HOST, port: PORT });
  return async () => {
    await app.close();
    await stopWorkers?.();
    await closeDependencies(dependencies);
  };
});

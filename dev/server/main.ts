import { runProcess } from '../../server/src/runProcess';
import { loadDevSettings } from '../devSettings';
import { startConfiguredBackend } from '../startConfiguredBackend';

await runProcess(async () => {
  const backend = await startConfiguredBackend(loadDevSettings());
  console.log(`Backend: ${backend.url}`);
  console.log(`Sign-in codes: ${backend.url}/dev/mail`);
  return backend.stop;
});

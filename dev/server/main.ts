import { runProcess } from '../../server/src/runProcess';
import { getDatabaseUrl } from './databases';
import { startDevBackend } from './startDevBackend';

await runProcess(async () => {
  const databaseUrl = getDatabaseUrl();
  const { API_BASE_URL, HOST, PORT, LOG_LEVEL } = process.env;
  const backend = await startDevBackend({
    databaseUrl,
    host: HOST || undefined,
    port: Number(PORT || 4000),
    env: { LOG_LEVEL, PUBLIC_URL: API_BASE_URL },
  });
  console.log(`Backend: ${backend.url}`);
  console.log(`Sign-in codes: ${backend.url}/dev/mail`);
  return backend.stop;
});

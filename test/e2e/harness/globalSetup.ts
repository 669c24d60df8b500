import { buildBundle, fetchBundle } from '../../../dev/preview/server/bundler';
import { startPageServer } from '../../../dev/preview/server/startPageServer';
import { createTemporaryDatabase } from '../../../dev/server/databases';

async function checkDatabaseServer(): Promise<void> {
  const database = await createTemporaryDatabase();
  await database.drop();
}

/** Serves one bundle for the whole run, so that an edit cannot change the app under test. */
export default async function servePreview(): Promise<() => Promise<void>> {
  await checkDatabaseServer();
  const { PREVIEW_URL } = process.env;
  const bundle = Buffer.from(
    PREVIEW_URL
      ? await fetchBundle(PREVIEW_URL, { isDev: false })
      : await buildBundle(),
  );
  // Each test passes the URL of its own backend to the page.
  const pageServer = await startPageServer(
    { port: 0, backendUrl: '' },
    (_request, response) =>
      response.setHeader('Content-Type', 'text/javascript').end(bundle),
  );
  process.env.PAGE_SERVER_URL = pageServer.url;
  return pageServer.stop;
}

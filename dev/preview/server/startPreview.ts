import { runMetro } from 'metro';
import { loadPreviewConfig } from './bundler';
import {
  startPageServer,
  type PageServer,
  type PageServerOptions,
} from './startPageServer';

/** Serves the preview from a Metro that watches the sources. A page gets new code when it reloads. */
export async function startPreview(
  options: PageServerOptions,
): Promise<PageServer> {
  const metro = await runMetro(await loadPreviewConfig(), { watch: true });
  const pageServer = await startPageServer(options, (request, response) =>
    metro.processRequest(request, response, () =>
      response.writeHead(500).end(),
    ),
  );
  return {
    url: pageServer.url,
    async stop() {
      await pageServer.stop();
      await metro.end();
    },
  };
}

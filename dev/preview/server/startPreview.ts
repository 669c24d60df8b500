import { runMetro } from 'metro';
import type { DevSettings } from '../../devSettings';
import { loadPreviewConfig } from './bundler';
import { startPageServer, type PageServer } from './startPageServer';

/** Serves the preview from a Metro that watches the sources. A page gets new code when it reloads. */
export async function startPreview({
  previewPort,
  backendPort,
}: DevSettings): Promise<PageServer> {
  const metro = await runMetro(await loadPreviewConfig(), { watch: true });
  const pageServer = await startPageServer(
    { port: previewPort, backendUrl: `http://127.0.0.1:${backendPort}` },
    (request, response) =>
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

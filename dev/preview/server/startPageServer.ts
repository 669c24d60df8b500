import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname } from 'node:path';
import { BUNDLE_PATH, SOURCE_MAP_PATH } from './bundler';

const PROJECT_ROOT = new URL('../../../', import.meta.url);

/** The only files that are served; each URL path is the file's path in the project. */
const STATIC_PATHS = [
  '/assets/icon.svg',
  '/assets/fonts/Poppins-Regular.ttf',
  '/assets/fonts/Poppins-Medium.ttf',
  '/assets/fonts/Poppins-SemiBold.ttf',
  '/dev/preview/preview.css',
  '/node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf',
];

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

interface PageServerOptions {
  /** 0 picks a free port. */
  port: number;
  backendUrl: string;
}

export interface PageServer {
  url: string;
  stop(): Promise<void>;
}

function readProjectFile(path: string): Buffer {
  return readFileSync(new URL(`.${path}`, PROJECT_ROOT));
}

/** Any other path is a deep link into the app and gets the page. */
export async function startPageServer(
  { port, backendUrl }: PageServerOptions,
  serveBundle: RequestListener,
): Promise<PageServer> {
  const page = readProjectFile('/dev/preview/index.html')
    .toString()
    .replace('{{backendUrl}}', backendUrl);

  const httpServer = createServer((request, response) => {
    const [path] = (request.url ?? '/').split('?');
    if (path === BUNDLE_PATH || path === SOURCE_MAP_PATH) {
      serveBundle(request, response);
    } else if (STATIC_PATHS.includes(path)) {
      response.setHeader('Content-Type', CONTENT_TYPES[extname(path)]);
      response.end(readProjectFile(path));
    } else {
      response.setHeader('Content-Type', 'text/html').end(page);
    }
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

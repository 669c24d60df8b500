import type { App } from '../../http/App';
import type { ConnectionSettings } from '../settings';

const CALLBACK_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Rangeline</title>
  <p style="margin: 40vh 24px 0; font: 17px system-ui; text-align: center">
    Continue in the Rangeline app.
  </p>
</html>`;

/** Each provider has its own, which prevents mix-up attacks (RFC 9700, section 4.4.2). */
export function getRedirectUri(
  { publicUrl }: ConnectionSettings,
  providerId: string,
): string {
  return `${publicUrl}/connections/${providerId}/callback`;
}

/** The page is static: the app reads its URL and sends that to the `complete` endpoint. */
export function registerCallbackPage(app: App): void {
  app.get(
    '/connections/:provider/callback',
    { schema: { hide: true } },
    (_request, reply) =>
      reply
        .header('cache-control', 'no-store')
        .type('text/html')
        .send(CALLBACK_PAGE),
  );
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { messageOf } from '../../src/core/text';
import { printPdf } from './printer';
import { relay } from './relay';

/** What the browser's stand-ins need from Node. It takes the port after the app's, on loopback, for that app alone. */
export async function startCompanion(appPort: number) {
  const isApp = (origin = '') => [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`].includes(origin);
  const servePdfReader = sirv(dirname(require.resolve('pdfjs-dist/build/pdf.mjs')));

  const server = createServer(async (request, response) => {
    const { origin } = request.headers;
    if (!origin || !isApp(origin)) return response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', origin);
    if (request.url !== '/print') return servePdfReader(request, response);
    try {
      response.end((await printPdf(await text(request))).toString('base64'));
    } catch (error) {
      response.writeHead(500).end(messageOf(error));
    }
  });
  await once(server.listen(appPort + 1, '127.0.0.1'), 'listening');
  new WebSocketServer({ server, verifyClient: ({ origin }: { origin: string }) => isApp(origin) }).on(
    'connection',
    (browser, { url = '' }) => relay(browser, new URL(url, 'ws://relay').searchParams),
  );
  return server;
}

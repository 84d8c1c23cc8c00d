import { connect } from 'node:net';
import type { WebSocket } from 'ws';

/** Carries one TCP stream to the browser, one way. Text frames tell of the socket, and binary frames are its bytes. */
export function relay(browser: WebSocket, query: URLSearchParams) {
  const port = Number(query.get('port'));
  const host = query.get('host');
  if (!host || !Number.isInteger(port) || port < 1 || port > 65535) return browser.close();

  const socket = connect({ host, port }, () => browser.send('open'));
  socket.on('data', (bytes) => {
    // A flood must wait in the sender, as it would over TCP alone.
    socket.pause();
    browser.send(bytes, () => socket.resume());
  });
  socket.on('error', (error: NodeJS.ErrnoException) => browser.send(error.code ?? error.message));
  socket.on('close', () => browser.close());
  browser.on('close', () => socket.destroy());
  browser.on('error', () => socket.destroy());
}

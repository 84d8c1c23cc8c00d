import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP server that sends the same text to everyone connected. */
export class LineServer {
  readonly clients = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => {
    this.clients.add(client);
    client.on('close', () => this.clients.delete(client));
    client.on('error', () => client.destroy());
    client.resume();
  });

  /** Gives the port, which the system chooses if asked for 0. */
  async listen(port: number, host = '127.0.0.1') {
    await once(this.server.listen(port, host), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  send(text: string) {
    for (const client of this.clients) client.write(text);
  }

  close() {
    for (const client of this.clients) client.destroy();
    this.server.close();
  }
}

import { LineServer } from '../../dev/adapter/LineServer';
import { formatTriggerLine } from './fixtures';

/** A TCP server on loopback that acts as a Wi-Fi adapter. */
export class TestAdapter {
  server = new LineServer();

  async startServer() {
    this.port = await this.server.listen(0);
  }

  stopServer() {
    this.stopStream();
    this.server.close();
  }

  sendText(text) {
    this.server.send(text);
  }

  /** Sends one T=1 line per `[value, angleDeg]` pair in `points`. */
  sendPresses(points) {
    this.sendText(points.map(([value, angleDeg]) => formatTriggerLine(value, angleDeg)).join(''));
  }

  /** Sends `createLine(index)` every `intervalMs`, replacing any current stream. */
  startStream(createLine, intervalMs = 100) {
    this.stopStream();
    let index = 0;
    this.streamTimer = setInterval(() => this.sendText(createLine(index++)), intervalMs);
  }

  stopStream() {
    clearInterval(this.streamTimer);
  }
}

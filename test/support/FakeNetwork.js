const CONNECT_DELAY_MS = 10;
const CLOSE_EVENT_DELAY_MS = 700;

class FakeSocket {
  isOpen = false;
  isDestroyed = false;

  constructor(clock, listener) {
    this.clock = clock;
    this.listener = listener;
  }

  emitOpen() {
    this.isOpen = true;
    this.listener.onOpen();
  }

  emitError(message) {
    this.isOpen = false;
    this.listener.onEnd(message);
    this.listener.onEnd(null);
  }

  /** As in react-native-tcp-socket, only the first call has an effect, and only on an open socket. */
  destroySocket() {
    if (this.isOpen && !this.isDestroyed) {
      this.isOpen = false;
      this.clock.after(CLOSE_EVENT_DELAY_MS, () => this.listener.onEnd(null));
    }
    this.isDestroyed = true;
  }
}

/** Provides `OpenSocket` with the failure modes of the native library. */
export class FakeNetwork {
  sockets = [];
  /** Returns 'open', an error message, or null for a socket that emits no event. */
  getConnectResult = () => 'open';

  constructor(clock) {
    this.clock = clock;
  }

  openSocket = (options, listener) => {
    const socket = new FakeSocket(this.clock, listener);
    const result = this.getConnectResult(options);
    this.sockets.push(socket);
    if (result === 'open') this.clock.after(CONNECT_DELAY_MS, () => socket.emitOpen());
    else if (result !== null) this.clock.after(CONNECT_DELAY_MS, () => socket.emitError(result));
    return () => socket.destroySocket();
  };

  getOpenSockets() {
    return this.sockets.filter(({ isOpen }) => isOpen);
  }

  sendText(text) {
    for (const socket of this.getOpenSockets()) socket.listener.onText(text);
  }

  resetConnections() {
    for (const socket of this.getOpenSockets()) socket.emitError('Connection reset');
  }

  /** Android emits neither `error` nor `close` when the network is lost. */
  dropConnectionsWithoutEvent() {
    for (const socket of this.getOpenSockets()) socket.isOpen = false;
  }
}

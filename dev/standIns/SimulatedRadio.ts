import { Alarm, sleep, type Cancel, type Clock } from '../../src/core/clock';
import { Signal } from '../../src/core/signal';
import type { Advertisement, Characteristic, Radio, RadioState } from '../../src/services/adapter/radio';
import type { Rig } from './Rig';

export interface SimulatedDevice extends Advertisement {
  rssi: number;
  characteristics: { service: string; uuid: string; read?(): string; descriptor?: string }[];
  keepsDefaultMtu?: boolean;
  /** Runs while the device is connected. */
  run(notify: (uuid: string, bytes: string) => void): Cancel;
}

interface Connection {
  device: SimulatedDevice;
  payloadBytes: number;
  isDiscovered: boolean;
  monitors: Set<{ uuid: string; onValue(bytes: string): void; onError(): void }>;
  stop: Cancel;
}

const STEP_MS = 40;
const LATE_EVENT_MS = 1500;

/**
 * A radio as unkind as Android's: each connection fails once first, notifications hold 20 bytes until the MTU is
 * raised, and every disconnect is told twice, the second time late.
 */
export class SimulatedRadio implements Radio {
  private readonly disconnected = new Signal<string>();
  private readonly connections = new Map<string, Connection>();
  private readonly connecting = new Map<string, symbol>();
  private readonly failedOnce = new Set<string>();
  private readonly scanStarts: number[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly rig: Rig,
    private readonly devices: SimulatedDevice[],
  ) {
    rig.changed.on(() => !this.isReachable && [...this.connections.keys()].forEach((id) => this.sever(id)));
  }

  hasAccess = async () => !this.rig.is('denyBluetooth');
  requestAccess = this.hasAccess;

  onState(listener: (state: RadioState) => void) {
    const settled = new Alarm(this.clock);
    const tell = () => {
      settled.set(STEP_MS, () => listener(this.rig.is('bluetoothOff') ? 'off' : 'on'));
    };
    const stop = this.rig.onSwitch('bluetoothOff', () => {
      tell();
      listener('waiting');
    });
    tell();
    return () => {
      stop();
      settled.clear();
    };
  }

  scan(onFound: (found: Advertisement) => void) {
    const timer = new Alarm(this.clock);
    const advertise = () => {
      timer.set(200, advertise);
      const fading = Math.round(3 * Math.sin(this.clock.now() / 900));
      if (this.isReachable)
        this.devices.forEach(({ id, name, rssi, services }) => onFound({ id, name, services, rssi: rssi + fading }));
    };
    this.scanStarts.push(this.clock.now());
    if (this.scanStarts.filter((at) => this.clock.now() - at < 30_000).length <= 5) timer.set(400, advertise);
    return () => timer.clear();
  }

  async connect(id: string, timeoutMs: number) {
    if (this.connecting.has(id) || this.connections.has(id)) throw new Error(`Device ${id} is already connected`);
    const attempt = Symbol();
    const device = this.devices.find((candidate) => candidate.id === id);
    const deadline = this.clock.now() + timeoutMs;
    this.connecting.set(id, attempt);
    do {
      await sleep(this.clock, 2 * STEP_MS);
      if (this.connecting.get(id) !== attempt) throw new Error('Operation was cancelled');
    } while (!(device && this.isReachable) && this.clock.now() < deadline);

    if (!device || !this.isReachable || !this.failedOnce.delete(id)) {
      this.failedOnce.add(id);
      this.sever(id);
      throw new Error(`Device ${id} was disconnected, status 133`);
    }
    this.connecting.delete(id);
    const stop = device.run((uuid, bytes) => this.notify(id, uuid, bytes));
    this.connections.set(id, { device, payloadBytes: 20, isDiscovered: false, monitors: new Set(), stop });
  }

  async disconnect(id: string) {
    if (!this.connecting.has(id) && !this.connections.has(id)) throw new Error(`Device ${id} is not connected`);
    await sleep(this.clock, STEP_MS);
    this.sever(id);
  }

  isConnected = async (id: string) => this.connections.has(id);

  onDisconnected = (id: string, listener: () => void) => this.disconnected.on((gone) => gone === id && listener());

  async requestMtu(id: string, bytes: number) {
    const connection = await this.reach(id);
    if (connection.device.keepsDefaultMtu) throw new Error('MTU change failed');
    connection.payloadBytes = bytes - 3;
  }

  async discover(deviceId: string) {
    const connection = await this.reach(deviceId);
    connection.isDiscovered = true;
    return connection.device.characteristics.map(({ service, uuid, read }) => ({
      ...{ deviceId, service, uuid },
      notifies: true,
      isReadable: read !== undefined,
    }));
  }

  read = async (characteristic: Characteristic) => (await this.find(characteristic))?.read?.() ?? '';

  readDescriptor = async (characteristic: Characteristic) => (await this.find(characteristic))?.descriptor ?? '';

  monitor({ deviceId, uuid }: Characteristic, onValue: (bytes: string) => void, onError: () => void) {
    const connection = this.connections.get(deviceId);
    const monitor = { uuid, onValue, onError };
    if (connection?.isDiscovered) connection.monitors.add(monitor);
    else this.clock.after(0, onError);
    // Cancelling a monitor ends it with an error too.
    return () => void (connection?.monitors.delete(monitor) && this.clock.after(STEP_MS, onError));
  }

  private get isReachable() {
    return !this.rig.is('outOfRange') && !this.rig.is('bluetoothOff') && !this.rig.is('denyBluetooth');
  }

  private async reach(id: string) {
    await sleep(this.clock, STEP_MS);
    const connection = this.connections.get(id);
    if (!connection) throw new Error(`Device ${id} is not connected`);
    return connection;
  }

  private async find({ deviceId, uuid }: Characteristic) {
    return (await this.reach(deviceId)).device.characteristics.find((candidate) => candidate.uuid === uuid);
  }

  private notify(id: string, uuid: string, bytes: string) {
    const connection = this.connections.get(id);
    if (!connection || this.rig.is('silent')) return;
    for (let at = 0; at < bytes.length; at += connection.payloadBytes) {
      const piece = bytes.slice(at, at + connection.payloadBytes);
      connection.monitors.forEach((monitor) => monitor.uuid === uuid && monitor.onValue(piece));
    }
  }

  private sever(id: string) {
    const connection = this.connections.get(id);
    this.connections.delete(id);
    this.connecting.delete(id);
    connection?.stop();
    connection?.monitors.forEach(({ onError }) => onError());
    this.disconnected.emit(id);
    this.clock.after(LATE_EVENT_MS, () => this.disconnected.emit(id));
  }
}

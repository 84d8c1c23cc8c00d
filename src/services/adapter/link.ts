import type { Cancel } from '../../core/clock';
import type { Cell } from '../../core/crankshaft/sheet';
import type { Mode, Origin } from '../../core/session';

export interface Failure {
  message: string;
  /** The phone's settings can mend it. */
  needsSettings?: boolean;
}

export type LinkState = { status: 'connecting' | 'connected' | 'dropped' } | ({ status: 'failed' } & Failure);

export interface Link {
  /** Starts an attempt, and abandons any earlier one. The outcome comes through `onState`. */
  connect(): void;
  onLine(listener: (line: string) => void): Cancel;
  onState(listener: (state: LinkState) => void): Cancel;
  /** No line or state follows until the next `connect`. */
  disconnect(): void;
}

/** What the demo should act out: a mode of recording, or the crank position that is read next. */
export type DemoScene = Mode | Cell;

export interface DemoLink extends Link {
  play(scene: DemoScene): void;
}

export type Device = { id: string; name: string } & (
  { transport: 'wifi'; host: string; port: number } | { transport: 'ble' | 'demo'; host: null; port: null }
);

export const DEMO_DEVICE: Device = { id: 'demo', name: 'Demo adapter', transport: 'demo', host: null, port: null };

export const bleDevice = (id: string, name: string): Device => ({ id, name, transport: 'ble', host: null, port: null });

export function wifiDevice(host: string, port: number): Device {
  const name = `${host}:${port}`;
  return { id: `wifi:${name}`, name, transport: 'wifi', host, port };
}

export const originOf = ({ id, name, transport }: Device): Origin => ({
  source: transport,
  deviceId: id,
  deviceName: name,
});

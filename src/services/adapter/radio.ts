import type { Cancel } from '../../core/clock';

/** `waiting` covers a radio that has not answered yet or is switching. */
export type RadioState = 'waiting' | 'on' | RadioObstacle;
export type RadioObstacle = 'off' | 'denied' | 'unsupported';

export const RADIO_MESSAGES: Record<RadioObstacle, string> = {
  off: 'Bluetooth is off. Switch it on to find your gauge.',
  denied: 'Runtrue is not allowed to use Bluetooth. Allow it in Settings.',
  unsupported: 'This phone has no Bluetooth LE. Connect over Wi-Fi, or type the readings.',
};

export interface Advertisement {
  id: string;
  name: string | null;
  rssi: number | null;
  services: string[];
}

/** UUIDs are in full and in lower case. */
export interface Characteristic {
  deviceId: string;
  service: string;
  uuid: string;
  notifies: boolean;
  isReadable: boolean;
}

/** Values are strings of one character a byte. */
export interface Radio {
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Soon tells the present state, then each change. */
  onState(listener: (state: RadioState) => void): Cancel;
  scan(onFound: (found: Advertisement) => void, onError: (error: unknown) => void): Cancel;
  connect(deviceId: string, timeoutMs: number): Promise<unknown>;
  disconnect(deviceId: string): Promise<unknown>;
  isConnected(deviceId: string): Promise<boolean>;
  /** Also fires for failed attempts and our own disconnects, perhaps late or twice. */
  onDisconnected(deviceId: string, listener: () => void): Cancel;
  requestMtu(deviceId: string, bytes: number): Promise<unknown>;
  discover(deviceId: string): Promise<Characteristic[]>;
  read(characteristic: Characteristic): Promise<string>;
  readDescriptor(characteristic: Characteristic, uuid: string): Promise<string>;
  monitor(characteristic: Characteristic, onValue: (bytes: string) => void, onError: () => void): Cancel;
}

export const shortUuid = (hex: string) => `0000${hex}-0000-1000-8000-00805f9b34fb`;

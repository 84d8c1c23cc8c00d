import type { Cancel } from '../../core/clock';
import type { Address } from '../../core/forms/address';

export interface SocketOptions extends Address {
  timeoutSeconds: number;
  /** Keeps Android from sending the traffic over mobile data because the adapter's hotspot has no internet. */
  overWifiOnly: boolean;
}

/** These come in any order, more than once, or not at all. */
export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  onEnd(error: string | null): void;
}

/** Gives a way to close, which works only on a socket that has opened, and only the first time it is called. */
export type OpenSocket = (options: SocketOptions, listener: SocketListener) => Cancel;

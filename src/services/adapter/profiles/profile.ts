import type { Characteristic, Radio } from '../radio';

/** A connected device, as a profile sees it. */
export interface Peripheral extends Pick<Radio, 'read' | 'readDescriptor'> {
  characteristics: Characteristic[];
  /** `isVital` says whether losing this characteristic would mean losing the gauge. */
  listen(characteristic: Characteristic, onValue: (bytes: string) => void, isVital?: () => boolean): void;
  sendLine(line: string | null): void;
}

export interface Profile {
  service: string;
  notify: string;
  /** For gauges that advertise no service. */
  namePattern?: RegExp;
  /** Subscribes, and turns what arrives into lines. */
  start(peripheral: Peripheral, characteristic: Characteristic): void | Promise<void>;
}

/** Trying again cannot help. */
export class UnsuitableDevice extends Error {}

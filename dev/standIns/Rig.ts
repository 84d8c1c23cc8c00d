import { Signal } from '../../src/core/signal';

export const RIG_SWITCHES = {
  outOfRange: 'Gauge out of range',
  silent: 'Bluetooth gauge goes silent',
  garbled: 'Bluetooth gauge sends garbage',
  maxMode: 'Sylvac in max mode',
  bluetoothOff: 'Bluetooth off',
  background: 'App in the background',
  diskFull: 'Database writes fail',
  noMail: 'No mail account',
  denyBluetooth: 'Deny Bluetooth',
  denyCamera: 'Deny camera',
  denyPhotos: 'Deny photos',
  denyMicrophone: 'Deny microphone',
  denyLocation: 'Deny location',
};
export type RigSwitch = keyof typeof RIG_SWITCHES;

/** The simulated world round the app: the dev panel sets it, and the stand-ins obey it. */
export class Rig {
  readonly changed = new Signal();
  readonly pressed = new Signal();
  /** Null lets the simulated shaft turn. */
  readingMm: number | null = null;
  speech = 'Coupling removed before measuring.';
  private readonly switchedOn = new Set<RigSwitch>();

  is(name: RigSwitch) {
    return this.switchedOn.has(name);
  }

  set(name: RigSwitch, isOn: boolean) {
    if (isOn) this.switchedOn.add(name);
    else this.switchedOn.delete(name);
    this.changed.emit();
  }

  onSwitch(name: RigSwitch, listener: (isOn: boolean) => void) {
    let wasOn = this.is(name);
    return this.changed.on(() => {
      if (wasOn === this.is(name)) return;
      wasOn = !wasOn;
      listener(wasOn);
    });
  }

  setReading(mm: number | null) {
    this.readingMm = mm;
  }

  setSpeech(text: string) {
    this.speech = text;
  }
}

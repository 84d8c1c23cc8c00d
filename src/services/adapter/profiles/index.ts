import { shortUuid, type Advertisement } from '../radio';
import { UnsuitableDevice, type Peripheral, type Profile } from './profile';
import { startSylvac } from './sylvac';
import { listenForText } from './text';

const PROFILES: Record<string, Profile> = {
  sylvac: { service: shortUuid('5000'), notify: shortUuid('5020'), namePattern: /^(SY|MTY)/, start: startSylvac },
  nordicUart: {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    start: listenForText,
  },
  hm10: { service: shortUuid('ffe0'), notify: shortUuid('ffe1'), start: listenForText },
};

const STANDARD_SERVICE = /^000018..-0000-1000-8000-00805f9b34fb$/;

export const isLikelyGauge = ({ name, services }: Advertisement) =>
  Object.values(PROFILES).some(
    ({ service, namePattern }) => services.includes(service) || namePattern?.test(name ?? ''),
  );

/** Starts the device's profile or, for an unknown device, looks for text on its vendor services. */
export async function startProfile(peripheral: Peripheral) {
  const notifying = peripheral.characteristics.filter(({ notifies }) => notifies);
  for (const profile of Object.values(PROFILES)) {
    const match = notifying.find(({ service, uuid }) => service === profile.service && uuid === profile.notify);
    if (match) return profile.start(peripheral, match);
  }
  const candidates = notifying.filter(({ service }) => !STANDARD_SERVICE.test(service));
  if (candidates.length === 0) throw new UnsuitableDevice('This device sends nothing that could be a gauge reading.');
  listenForText(peripheral, ...candidates);
}

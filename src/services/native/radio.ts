import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import type { Advertisement, Radio, RadioState } from '../adapter/radio';
import { hasAccess, requestAccess } from './bluetoothAccess';

const STATES: Record<State, RadioState> = {
  [State.Unknown]: 'waiting',
  [State.Resetting]: 'waiting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

let created: BleManager | undefined;
/** Made on first use, because making it prompts on iOS. */
const manager = () => (created ??= new BleManager());

const bytesOf = ({ value }: { value: string | null }) => atob(value ?? '');

const advertisementOf = ({ id, localName, name, rssi, serviceUUIDs }: Device): Advertisement => ({
  id,
  name: localName || name || null,
  // iOS gives 127 where it has no figure.
  rssi: rssi !== null && rssi < 0 ? rssi : null,
  services: serviceUUIDs ?? [],
});

export const radio: Radio = {
  hasAccess,
  requestAccess,
  onState: (listener) => manager().onStateChange((state) => listener(STATES[state]), true).remove,
  scan(onFound, onError) {
    // Unfiltered, because some gauges advertise no service.
    manager()
      .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) =>
        device ? onFound(advertisementOf(device)) : onError(error),
      )
      .catch(onError);
    return () => void manager().stopDeviceScan().catch(onError);
  },
  connect: (deviceId, timeout) => manager().connectToDevice(deviceId, { timeout }),
  disconnect: (deviceId) => manager().cancelDeviceConnection(deviceId),
  isConnected: (deviceId) => manager().isDeviceConnected(deviceId),
  onDisconnected: (deviceId, listener) => manager().onDeviceDisconnected(deviceId, listener).remove,
  requestMtu: (deviceId, bytes) => manager().requestMTUForDevice(deviceId, bytes),
  async discover(deviceId) {
    const device = await manager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const found = await Promise.all((await device.services()).map((service) => service.characteristics()));
    return found.flat().map(({ serviceUUID: service, uuid, isNotifiable, isIndicatable, isReadable }) => ({
      ...{ deviceId, service, uuid, isReadable },
      notifies: isNotifiable || isIndicatable,
    }));
  },
  read: ({ deviceId, service, uuid }) => manager().readCharacteristicForDevice(deviceId, service, uuid).then(bytesOf),
  readDescriptor: ({ deviceId, service, uuid }, descriptor) =>
    manager().readDescriptorForDevice(deviceId, service, uuid, descriptor).then(bytesOf),
  monitor: ({ deviceId, service, uuid }, onValue, onError) =>
    manager().monitorCharacteristicForDevice(deviceId, service, uuid, (_error, characteristic) =>
      characteristic ? onValue(bytesOf(characteristic)) : onError(),
    ).remove,
};

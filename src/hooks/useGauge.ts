import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import type { Device } from '../services/adapter/link';
import { useWatchData } from './useWatch';

export function useGauge() {
  const { gauge, devices, clock } = useRuntime();
  const { notify } = useDialogs();
  const state = useWatchData(gauge.changed, () => {
    const { status, device, activeDevice, failure, feed } = gauge;
    return { status, device, activeDevice, failure, batteryPercent: feed.batteryPercent, unusable: feed.unusable };
  });

  async function connect(device: Device) {
    const isConnected = await gauge.connect(device);
    if (isConnected && device.transport !== 'demo') {
      devices.remember(device, clock.date()).catch(() => notify('Connected, but the device could not be remembered.'));
    }
    return isConnected;
  }

  return { ...state, connect, disconnect: () => gauge.disconnect() };
}

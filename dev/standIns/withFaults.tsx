import { useEffect } from 'react';
import type { QrCameraProps, Services } from '../../src/services';
import type { Rig } from './Rig';

/** Lets the dev panel refuse, fail or interrupt the services that are real in a browser. */
export function withFaults(rig: Rig, real: Services): Services {
  function QrCamera({ onText, onUnavailable }: QrCameraProps) {
    const isDenied = rig.is('denyCamera');
    useEffect(() => void (isDenied && onUnavailable()), [isDenied, onUnavailable]);
    return !isDenied && <real.QrCamera onText={onText} onUnavailable={onUnavailable} />;
  }

  return {
    ...real,
    QrCamera,
    async openDatabase() {
      const connection = await real.openDatabase();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
        serializeAsync: () => connection.serializeAsync(),
        runAsync: (sql, params) =>
          rig.is('diskFull') ? Promise.reject(new Error('database or disk is full')) : connection.runAsync(sql, params),
      };
    },
    pictures: {
      ...real.pictures,
      requestAccess: async (source) =>
        !rig.is(source === 'camera' ? 'denyCamera' : 'denyPhotos') && real.pictures.requestAccess(source),
    },
    locator: { ...real.locator, requestAccess: async () => !rig.is('denyLocation') && real.locator.requestAccess() },
    onForeground(listener) {
      const subscriptions = [real.onForeground(listener), rig.onSwitch('background', (isOn) => listener(!isOn))];
      return () => subscriptions.forEach((cancel) => cancel());
    },
  };
}

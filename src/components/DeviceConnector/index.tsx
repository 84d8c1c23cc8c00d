import { useState } from 'react';
import { useGauge } from '../../hooks/useGauge';
import type { Device } from '../../services/adapter/link';
import { Page } from '../Page';
import { Tabs } from '../Tabs';
import { ActiveDevice } from './ActiveDevice';
import { BleTab } from './BleTab';
import { RememberedDevices } from './RememberedDevices';
import { WifiForm } from './WifiForm';

const TABS = ['BLE', 'Wi-Fi'] as const;

export function DeviceConnector({ onConnected }: { onConnected(): void }) {
  const gauge = useGauge();
  const [tab, setTab] = useState<(typeof TABS)[number]>(gauge.device?.transport === 'wifi' ? 'Wi-Fi' : 'BLE');
  const isConnecting = gauge.status === 'connecting';
  const connect = async (device: Device) => (await gauge.connect(device)) && onConnected();

  return (
    <>
      <Tabs tabs={TABS} value={tab} onChange={setTab} />
      <ActiveDevice />
      {tab === 'BLE' ? (
        <BleTab isConnecting={isConnecting} onConnect={connect} />
      ) : (
        <Page spacing="flush">
          <WifiForm isConnecting={isConnecting} onConnect={connect} />
          <RememberedDevices transport="wifi" onConnect={connect} />
        </Page>
      )}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Layout, Shared } from '../../constants/Theme';
import { useDeviceScan } from '../../hooks/useDeviceScan';
import { useGauge } from '../../hooks/useGauge';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import type { NearbyDevice } from '../../services/adapter/DeviceScan';
import { bleDevice } from '../../services/adapter/link';
import { RADIO_MESSAGES } from '../../services/adapter/radio';
import { ListRow, RowPlaceholders } from '../ListRow';
import { Notice } from '../Notice';
import { SectionBand } from '../SectionBand';
import { StateMessage } from '../StateMessage';
import { SwitchRow } from '../SwitchRow';
import { RememberedDevices } from './RememberedDevices';
import { SignalBars } from './SignalBars';
import type { TabProps } from './WifiForm';

export function BleTab({ isConnecting, onConnect }: TabProps) {
  const { bottom } = useSafeAreaInsets();
  const openSettings = useOpenSettings();
  const { activeDevice } = useGauge();
  const [isScanOn, setScanOn] = useState(true);
  // Android connects more reliably while it is not scanning.
  const { radioState, nearby, scanError } = useDeviceScan(isScanOn && !isConnecting);
  if (radioState !== 'on' && radioState !== 'waiting') {
    return <StateMessage icon="bluetooth-off" text={RADIO_MESSAGES[radioState]} action={openSettings} />;
  }

  const isScanning = isScanOn && !isConnecting && scanError === null;
  const availableDevices = nearby.filter(({ id }) => id !== activeDevice?.id);
  const gauges = availableDevices.filter(({ isLikelyGauge }) => isLikelyGauge);
  const others = availableDevices.filter(({ isLikelyGauge }) => !isLikelyGauge);
  const namedFirst = [...others.filter(({ name }) => name), ...others.filter(({ name }) => !name)];

  function row({ id, name: advertised, rssi, isLikelyGauge }: NearbyDevice) {
    const name = advertised ?? 'Unnamed device';
    return (
      <ListRow
        key={isLikelyGauge ? id : undefined}
        testID="nearby-device"
        icon={isLikelyGauge ? 'gauge' : 'devices'}
        title={name}
        details={[`ID: ${id}`]}
        trailing={<SignalBars rssi={rssi} />}
        onPress={() => onConnect(bleDevice(id, name))}
      />
    );
  }

  const header = (
    <>
      <View style={Shared.padded}>
        <View style={[styles.pill, Shared.shadow]}>
          <SwitchRow
            label="Scan for gauges"
            hint={isScanning ? 'Scanning…' : 'Not scanning'}
            value={isScanOn}
            onChange={setScanOn}
          />
        </View>
        {scanError !== null && <Notice text={`The scan stopped. Switch it off and on to try again. (${scanError})`} />}
      </View>
      <RememberedDevices transport="ble" onConnect={onConnect} />
      <SectionBand label="Likely gauges" count={gauges.length} />
      {gauges.map(row)}
      {gauges.length === 0 && isScanning && <RowPlaceholders label="Scanning" />}
      <SectionBand label="Other devices" count={others.length} />
    </>
  );
  return (
    <View style={[Shared.fill, Shared.column]}>
      <FlashList
        data={namedFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: Layout.margin, paddingVertical: 6, borderRadius: 32, backgroundColor: Colors.surface },
});

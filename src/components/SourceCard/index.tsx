import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { SOURCE_LABELS } from '../../core/describe/facts';
import { joinDetails } from '../../core/text';
import { useGauge } from '../../hooks/useGauge';
import { useNavigator } from '../../hooks/useNavigator';
import type { GaugeStatus } from '../../services/adapter/Gauge';
import type { Device } from '../../services/adapter/link';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

export const TRANSPORT_ICONS: Record<Device['transport'], IconName> = {
  ble: 'bluetooth',
  wifi: 'wifi',
  demo: 'play-circle-outline',
};

const STATUS_LABELS: Record<GaugeStatus, string> = {
  idle: 'Not connected',
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
  failed: 'Connection failed',
};

export const statusText = ({ status, device, batteryPercent }: ReturnType<typeof useGauge>) =>
  joinDetails(
    STATUS_LABELS[status],
    device && SOURCE_LABELS[device.transport],
    status === 'connected' && batteryPercent !== null && `Battery ${batteryPercent}%`,
  );

/** The active source; a tap leads to Connect Device. */
export function SourceCard({ children }: PropsWithChildren) {
  const navigation = useNavigator();
  const gauge = useGauge();
  const { device, status, unusable } = gauge;
  return (
    <Card style={styles.card}>
      <ListRow
        isInset
        testID="source"
        icon={device ? TRANSPORT_ICONS[device.transport] : 'link-variant-off'}
        iconColor={status === 'connected' ? Colors.brand : Colors.muted}
        title={device?.name ?? 'No gauge connected'}
        details={[device ? statusText(gauge) : 'Tap to connect one', unusable]}
        onPress={() => navigation.navigate('ConnectDevice')}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, gap: 0 },
});

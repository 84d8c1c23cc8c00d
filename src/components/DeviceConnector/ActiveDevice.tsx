import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared } from '../../constants/Theme';
import { useGauge } from '../../hooks/useGauge';
import { useNavigator } from '../../hooks/useNavigator';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { IconAction } from '../IconAction';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SectionBand } from '../SectionBand';
import { statusText, TRANSPORT_ICONS } from '../SourceCard';

/** The device being connected or in use, or why the last attempt failed. */
export function ActiveDevice() {
  const navigation = useNavigator();
  const openSettings = useOpenSettings();
  const gauge = useGauge();
  const { device, status, failure } = gauge;
  if (!device) return null;

  if (failure) {
    return (
      <View style={[Shared.column, Shared.padded, styles.failure]}>
        <Notice text={`Connection failed. ${failure.message}`} actions={failure.needsSettings ? [openSettings] : []} />
      </View>
    );
  }
  return (
    <View style={Shared.column}>
      <SectionBand label={status === 'connected' ? 'Connected' : 'Connecting'} count={1} />
      <ListRow
        icon={TRANSPORT_ICONS[device.transport]}
        iconColor={Colors.brand}
        title={device.name}
        details={[statusText(gauge), gauge.unusable, 'Tap for the Monitor']}
        trailing={status !== 'connected' && <ActivityIndicator aria-hidden color={Colors.brand} />}
        accessory={<IconAction icon="link-variant-off" label="Disconnect" onPress={gauge.disconnect} />}
        onPress={() => navigation.navigate('Monitor')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingBottom: 0 },
});

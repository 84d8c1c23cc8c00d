import { useCallback } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useRuntime } from '../../context/RuntimeContext';
import { formatMoment } from '../../core/dates';
import { useGauge } from '../../hooks/useGauge';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import type { Device } from '../../services/adapter/link';
import { IconAction } from '../IconAction';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { SectionBand } from '../SectionBand';
import { TRANSPORT_ICONS } from '../SourceCard';

interface Props {
  transport: Device['transport'];
  onConnect(device: Device): void;
}

export function RememberedDevices({ transport, onConnect }: Props) {
  const { devices } = useRuntime();
  const { confirm } = useDialogs();
  const { activeDevice } = useGauge();
  const { run } = useTask('Could not forget the device');
  const query = useQuery(useCallback(() => devices.list(), [devices]));
  const listed = query.data?.filter((device) => device.transport === transport && device.id !== activeDevice?.id) ?? [];

  async function forget({ id, name }: Device) {
    const message = 'Its serial number and calibration date are forgotten too. Its sessions stay.';
    if (await confirm({ title: `Forget ${name}?`, message, yes: 'Forget', isDestructive: true }))
      await devices.forget(id);
  }

  const rows = listed.map((device) => (
    <ListRow
      key={device.id}
      testID="remembered-device"
      icon={TRANSPORT_ICONS[transport]}
      title={device.name}
      details={[`Last used ${formatMoment(device.lastConnectedAt)}`]}
      accessory={<IconAction icon="close" label={`Forget ${device.name}`} onPress={() => run(() => forget(device))} />}
      onPress={() => onConnect(device)}
    />
  ));
  return (
    <Loaded query={query} placeholder={<></>}>
      {() => rows.length > 0 && [<SectionBand key="band" label="Remembered devices" count={rows.length} />, ...rows]}
    </Loaded>
  );
}

import { DeviceConnector } from '../components/DeviceConnector';
import type { ScreenProps } from '../../types';

export function ConnectDeviceScreen({ navigation }: ScreenProps<'ConnectDevice'>) {
  return <DeviceConnector onConnected={() => navigation.isFocused() && navigation.goBack()} />;
}

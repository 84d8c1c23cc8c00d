import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Shared } from '../../constants/Theme';
import { checkAddress } from '../../core/forms/address';
import { wifiDevice, type Device } from '../../services/adapter/link';
import { Card } from '../Card';
import { Field } from '../Field';
import { PillButton } from '../PillButton';

export interface TabProps {
  isConnecting: boolean;
  onConnect(device: Device): void;
}

export function WifiForm({ isConnecting, onConnect }: TabProps) {
  const [host, setHost] = useState('');
  const [port, setPort] = useState('');
  const [wasTried, setTried] = useState(false);
  const { value: address, errors } = checkAddress(host, port);
  const shown = wasTried ? errors : {};

  function connect() {
    setTried(true);
    if (!address) return;
    Keyboard.dismiss();
    onConnect(wifiDevice(address.host, address.port));
  }

  return (
    <View style={Shared.padded}>
      <Card
        title="Wi-Fi adapter"
        hint="Join the adapter’s network first. Its address is on its label or in its manual."
      >
        <Field
          label="Host"
          value={host}
          error={shown.host}
          inputMode="url"
          autoCapitalize="none"
          onChangeText={setHost}
        />
        <Field
          label="Port"
          value={port}
          error={shown.port}
          inputMode="numeric"
          onChangeText={setPort}
          onSubmitEditing={connect}
        />
        <PillButton label="Connect" isBusy={isConnecting} onPress={connect} />
      </Card>
    </View>
  );
}

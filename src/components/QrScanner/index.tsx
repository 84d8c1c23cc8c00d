import { useCallback, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { useRuntime } from '../../context/RuntimeContext';
import { parseText } from '../../core/forms/fields';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { Footer } from '../Footer';
import { PillButton } from '../PillButton';
import { StateMessage } from '../StateMessage';

interface Props {
  onScanned(text: string): void;
  onCancel(): void;
}

export function QrScanner({ onScanned, onCancel }: Props) {
  const { QrCamera, hapticTick } = useRuntime();
  const openSettings = useOpenSettings();
  const [hint, setHint] = useState('Point the camera at the machine’s QR code.');
  const [isUnavailable, setUnavailable] = useState(false);
  const onUnavailable = useCallback(() => setUnavailable(true), []);
  // The camera reports the same code many times a second.
  const isTaken = useRef(false);

  function onText(text: string) {
    const { value, error } = parseText(text.replace(/\p{Cc}+/gu, ' '));
    if (error) setHint(`This code is too long for a machine ID. ${error}`);
    if (!value || isTaken.current) return;
    isTaken.current = true;
    hapticTick();
    onScanned(value);
  }

  return (
    <>
      {isUnavailable ? (
        <StateMessage
          icon="camera-off-outline"
          text="Runtrue cannot use the camera. Allow it in Settings, or type the machine ID."
          action={openSettings}
        />
      ) : (
        <View style={styles.view}>
          <QrCamera onText={onText} onUnavailable={onUnavailable} />
          <View style={styles.target} />
          <Text role="alert" style={styles.hint}>
            {hint}
          </Text>
        </View>
      )}
      <Footer>
        <PillButton grows mode="outlined" label="Type the ID Instead" onPress={onCancel} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 24, padding: 24, backgroundColor: Colors.text },
  target: { width: 240, height: 240, borderRadius: 20, borderWidth: 3, borderColor: Colors.surface },
  hint: {
    padding: 12,
    borderRadius: 12,
    backgroundColor: Colors.text,
    color: Colors.surface,
    fontSize: 16,
    textAlign: 'center',
  },
});

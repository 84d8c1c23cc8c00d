import { useState } from 'react';
import { Image, Keyboard, StyleSheet, Text, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Shared, Type } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { Card } from '../Card';
import { PillButton } from '../PillButton';

interface Props {
  value: string | null;
  onChange(signature: string | null): void;
}

/** The pad opens over the page, because inside a scroll view its strokes would scroll instead. */
export function SignatureField({ value, onChange }: Props) {
  const { SignaturePad } = useRuntime();
  const [pad, setPad] = useState<{ sheet: number; drawn: string | null } | null>(null);

  function open() {
    Keyboard.dismiss();
    setPad({ sheet: 0, drawn: null });
  }
  function keep(signature: string | null) {
    onChange(signature);
    setPad(null);
  }

  return (
    <>
      {value !== null && (
        <Image
          accessibilityLabel="Your signature"
          source={{ uri: value }}
          resizeMode="contain"
          style={styles.preview}
        />
      )}
      <View style={Shared.wrap}>
        <PillButton grows mode="outlined" icon="draw" label={value ? 'Sign Again' : 'Sign'} onPress={open} />
        {value !== null && <PillButton grows mode="text" label="Remove Signature" onPress={() => onChange(null)} />}
      </View>
      {pad && (
        <Portal>
          <Modal
            visible
            dismissable={false}
            dismissableBackButton
            onDismiss={() => setPad(null)}
            contentContainerStyle={styles.modal}
          >
            <Card>
              <Text style={Type.title}>Sign in the box</Text>
              <View testID="signature-pad" style={styles.pad}>
                <SignaturePad
                  key={pad.sheet}
                  onChange={(drawn) => setPad((present) => present && { ...present, drawn })}
                />
              </View>
              <View style={Shared.wrap}>
                <PillButton grows mode="text" label="Cancel" onPress={() => setPad(null)} />
                <PillButton
                  grows
                  mode="text"
                  label="Clear"
                  onPress={() => setPad({ sheet: pad.sheet + 1, drawn: null })}
                />
                <PillButton grows label="Done" disabled={pad.drawn === null} onPress={() => keep(pad.drawn)} />
              </View>
            </Card>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 80 },
  modal: { ...Shared.column, padding: 12, boxShadow: 'none' },
  pad: { height: 200, borderWidth: 1, borderColor: Colors.muted, borderRadius: 8, overflow: 'hidden' },
});

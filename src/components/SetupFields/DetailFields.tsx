import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared } from '../../constants/Theme';
import { useNavigator } from '../../hooks/useNavigator';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Choice } from '../Choice';
import { STAGE_OPTIONS } from '../Choice/options';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { bind } from './bind';

export function NameFields({ canScan, ...state }: SetupFormState & { canScan?: boolean }) {
  const navigation = useNavigator();
  return (
    <>
      <Field label="Session name" {...bind(state, 'name')} />
      <View style={Shared.fields}>
        <Field grows label="Machine ID" autoCapitalize="characters" {...bind(state, 'machineId')} />
        {canScan && (
          <Touchable style={styles.scan} onPress={() => navigation.navigate('QrScanner')}>
            <Icon name="qrcode-scan" color={Colors.brandDeep} />
            <Text style={styles.scanCaption}>Scan QR</Text>
          </Touchable>
        )}
      </View>
    </>
  );
}

export function PeopleFields(state: SetupFormState) {
  return (
    <>
      <Field label="Operator" autoCapitalize="words" {...bind(state, 'operator')} />
      <Field label="Company" autoCapitalize="words" {...bind(state, 'company')} />
    </>
  );
}

export function StationFields(state: SetupFormState) {
  return (
    <>
      <Field label="Measuring point" {...bind(state, 'point')} />
      <Choice
        label="Stage"
        options={STAGE_OPTIONS}
        value={state.form.stage}
        onChange={(stage) => state.change({ stage })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scan: { marginTop: 6, minHeight: 50, paddingHorizontal: 12, borderRadius: 8, backgroundColor: Colors.brandTint },
  scanCaption: { fontSize: 12, fontWeight: '600', color: Colors.brandDeep },
});

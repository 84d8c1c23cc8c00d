import { StyleSheet, View } from 'react-native';
import { Shared } from '../../constants/Theme';
import type { Unit } from '../../core/units';
import { Field, type FieldProps } from '../Field';
import { IconAction } from '../IconAction';

interface Props extends FieldProps {
  unit: Unit;
  /** Adds a sign key, which the iOS decimal pad lacks. */
  isSigned?: boolean;
}

const flipSign = (typed: string) => (/^\s*[-−]/.test(typed) ? '' : '-') + typed.replace(/^\s*[-−+]?/, '');

export function LengthField({ unit, isSigned, label, grows, ...props }: Props) {
  return (
    <View style={[styles.row, grows && Shared.fill]}>
      <Field grows label={`${label} (${unit})`} aria-label={label} inputMode="decimal" {...props} />
      {isSigned && (
        <View style={styles.sign}>
          <IconAction
            icon="plus-minus-variant"
            label="Change sign"
            onPress={() => props.onChangeText(flipSign(props.value))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sign: { paddingTop: 8 },
});

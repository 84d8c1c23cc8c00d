import { StyleSheet, Text, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Colors } from '../../constants/Colors';

export interface FieldProps extends Omit<TextInputProps, 'error' | 'label' | 'style'> {
  label: string;
  value: string;
  error?: string;
  /** Shares a row with its neighbours. */
  grows?: boolean;
  onChangeText(text: string): void;
}

export function Field({ label, error, grows, ...props }: FieldProps) {
  return (
    <View style={grows && styles.grows}>
      <TextInput
        mode="outlined"
        // Paper clips the floating label at larger font scales.
        label={<Text maxFontSizeMultiplier={1.2}>{label}</Text>}
        aria-label={label}
        error={error !== undefined}
        autoCorrect={false}
        outlineStyle={styles.outline}
        contentStyle={props.multiline ? styles.multiline : styles.shrinks}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  shrinks: { minWidth: 0 },
  multiline: { minHeight: 110, maxHeight: 220 },
  outline: { borderRadius: 8 },
  error: { paddingTop: 4, paddingHorizontal: 4, fontSize: 14, color: Colors.fail },
});

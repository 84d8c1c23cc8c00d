import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Layout, Shared, Type } from '../../constants/Theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, disabled, onChange }: Props) {
  return (
    <View style={Shared.row}>
      {/* The words are a larger target for the same switch, so a screen reader meets only the switch. */}
      <Pressable accessible={false} tabIndex={-1} style={styles.words} onPress={() => !disabled && onChange(!value)}>
        <Text style={Type.body}>{label}</Text>
        {hint !== undefined && <Text style={Type.detail}>{hint}</Text>}
      </Pressable>
      <Switch accessibilityLabel={label} value={value} disabled={disabled} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: Layout.target, justifyContent: 'center' },
});

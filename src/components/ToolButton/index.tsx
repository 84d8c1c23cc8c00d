import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  /** Makes it a toggle. */
  isOn?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A small pill inside a full-size target, for a row of tools. */
export function ToolButton({ label, isOn, ...props }: Props) {
  return (
    <Touchable role={isOn === undefined ? 'button' : 'checkbox'} aria-checked={isOn} style={styles.target} {...props}>
      <Text maxFontSizeMultiplier={1.3} style={[styles.pill, isOn && styles.on]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, alignItems: 'stretch', paddingHorizontal: 2 },
  pill: {
    paddingVertical: 8,
    paddingHorizontal: 6,
    borderRadius: 18,
    overflow: 'hidden',
    backgroundColor: Colors.brandTint,
    color: Colors.brandDeep,
    fontSize: 14,
    fontWeight: '600',
    textAlign: 'center',
  },
  on: { backgroundColor: Colors.brand, color: Colors.surface },
});
